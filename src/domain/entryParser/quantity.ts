import {
  isFullMatch,
  matchAny,
  matchOptional,
  matchSequence,
  matchTerm,
  matchToken,
} from './matchers';
import { trimPunctuation } from './punctuation';
import {
  article,
  explicitQuantity,
  partitive,
  quantity,
  unitFirstQuantity,
  wordEnd,
} from './quantityGrammar';
import { joinTokens, type Token } from './tokens';
import { NAME_CONTINUATIONS } from './vocabulary/names';
import { NUMBER_LABELS } from './vocabulary/numbers';

interface QuantitySplit {
  nameTokens: Token[];
  quantityText: string | null;
}

const NAME_DELIMITER = /^[\p{Pd}:=([,]/u;
const LATIN_CODE_PREFIX = /^[a-z]{1,2}$/;

const numberLabel = matchSequence(
  matchTerm(NUMBER_LABELS, NAME_CONTINUATIONS),
  matchOptional(matchTerm({ symbols: '-' })),
);
const nameLink = matchOptional(matchSequence(matchAny(partitive, article), wordEnd));
const closingBracket = matchOptional(matchToken(({ key }) => key === ')' || key === ']'));
const undelimitedQuantity = matchAny(unitFirstQuantity, explicitQuantity);

function extractLeadingQuantity(phrase: Token[]): QuantitySplit {
  const start = phrase[0]?.key === '(' ? 1 : 0;
  const end = quantity(phrase, start);
  const nameTokens =
    end === null ? [] : trimPunctuation(phrase.slice(nameLink(phrase, end) ?? end));
  if (end === null || nameTokens.length === 0) return { nameTokens: phrase, quantityText: null };
  return { nameTokens, quantityText: joinTokens(phrase.slice(start, end)) };
}

/** Whether the number at `index` belongs to the words before it: "V8", "omega 3", "no. 5". */
export function continuesName(phrase: Token[], index: number): boolean {
  const isCode =
    !phrase[index]?.hasSpaceBefore && LATIN_CODE_PREFIX.test(phrase[index - 1]?.key ?? '');
  return isCode || [1, 2].some((length) => numberLabel(phrase, index - length) === index);
}

/** Matches a quantity after a name. A bare number word needs a delimiter: "cabbage: half". */
export function matchTrailingQuantity(phrase: Token[], index: number): number | null {
  const previousToken = phrase[index - 1];
  if (!previousToken) return null;
  const isHyphenated = previousToken.key === '-' && !phrase[index]?.hasSpaceBefore;
  const isDelimited =
    previousToken.kind === 'symbol' && !isHyphenated && NAME_DELIMITER.test(previousToken.key);
  const end = undelimitedQuantity(phrase, index) ?? (isDelimited ? quantity(phrase, index) : null);
  return end === null || continuesName(phrase, index) ? null : end;
}

function extractTrailingQuantity(phrase: Token[]): QuantitySplit {
  for (let start = 1; start < phrase.length; start += 1) {
    const end = matchTrailingQuantity(phrase, start);
    if (end === null || closingBracket(phrase, end) !== phrase.length) continue;
    const nameTokens = trimPunctuation(phrase.slice(0, start));
    // "milk (full cream, 2 l)" stays whole.
    const isInsideNote =
      end < phrase.length && nameTokens.findLast(({ key }) => '()'.includes(key))?.key === '(';
    if (nameTokens.length === 0 || isInsideNote) break;
    return { nameTokens, quantityText: joinTokens(phrase.slice(start, end)) };
  }
  return { nameTokens: phrase, quantityText: null };
}

/** Separates the name from a quantity before it, after it or both: "2 tins (400g)". */
export function extractQuantity(phrase: Token[]): QuantitySplit {
  if (isFullMatch(quantity, phrase)) return { nameTokens: [], quantityText: joinTokens(phrase) };
  const leading = extractLeadingQuantity(phrase);
  const trailing = extractTrailingQuantity(leading.nameTokens);
  const quantityText =
    leading.quantityText && trailing.quantityText
      ? `${leading.quantityText} (${trailing.quantityText})`
      : (leading.quantityText ?? trailing.quantityText);
  return { nameTokens: trailing.nameTokens, quantityText };
}
