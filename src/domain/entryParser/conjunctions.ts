import { isKnownFood } from '../catalogue';
import { isFullMatch, isMatchAt, matchSequence, matchTerm } from './matchers';
import { extractQuantity } from './quantity';
import { wordEnd } from './quantityGrammar';
import { splitTokens } from './separators';
import { joinTokens, type Token } from './tokens';
import { CONJUNCTIONS, PREPOSITIONAL_PHRASES } from './vocabulary/functionWords';
import { ADJECTIVES, CONJOINED_NAMES, DESCRIPTIONS } from './vocabulary/names';

/** How many tokens on each side of a conjunction are examined. */
const CONTEXT_TOKEN_COUNT = 12;
const HIRAGANA = /^[ぁ-ゖ]/;

const conjunction = matchSequence(matchTerm(CONJUNCTIONS), wordEnd);
const prepositionalPhrase = matchTerm(PREPOSITIONAL_PHRASES);
const conjoinedName = matchTerm(CONJOINED_NAMES);
const adjective = matchTerm(ADJECTIVES, DESCRIPTIONS);

function getNextPhrase(tokens: Token[], start: number): Token[] {
  const nextTokens = tokens.slice(start, start + CONTEXT_TOKEN_COUNT);
  const end = nextTokens.findIndex((_, index) => isMatchAt(conjunction, nextTokens, index));
  return end === -1 ? nextTokens : nextTokens.slice(0, end);
}

/** Whether the word `key` means "and" before `nextPhrase`. */
function isUsedAsConjunction(key: string, nextPhrase: Token[]): boolean {
  const { nameTokens, quantityText } = extractQuantity(nextPhrase);
  const nextName = joinTokens(nameTokens);
  switch (key) {
    // "And" in Afrikaans and Dutch, but "in" in French and Spanish.
    case 'en':
      return quantityText !== null || isKnownFood(nextName, ['af', 'nl']);
    // Also a syllable of words in hiragana.
    case 'と':
      return !HIRAGANA.test(nextName);
    // Also the first character of 和牛, wagyu.
    case '和':
      return nextName !== '牛';
    default:
      return true;
  }
}

function isOneName(previousPhrase: Token[], nextPhrase: Token[]): boolean {
  return (
    isMatchAt(conjoinedName, [...previousPhrase.slice(-1), ...nextPhrase], 0) ||
    isFullMatch(adjective, extractQuantity(previousPhrase).nameTokens)
  );
}

function isItemConjunction(tokens: Token[], index: number, itemStart: number): boolean {
  const token = tokens[index];
  if (!token || index === itemStart || !isMatchAt(conjunction, tokens, index)) return false;
  // "M&Ms", "salt-and-vinegar"
  const isInsideWord = !token.hasSpaceBefore && (token.kind === 'word' || token.key === '&');
  if (isInsideWord || isMatchAt(prepositionalPhrase, tokens, index)) return false;

  const previousPhrase = tokens.slice(Math.max(itemStart, index - CONTEXT_TOKEN_COUNT), index);
  const nextPhrase = getNextPhrase(tokens, index + 1);
  if (nextPhrase.length === 0) return token.key === 'and';
  return isUsedAsConjunction(token.key, nextPhrase) && !isOneName(previousPhrase, nextPhrase);
}

/** Splits "milk and rice", but not "mac and cheese" or "one and a half cups". */
export function splitAtConjunctions(tokens: Token[]): Token[][] {
  return splitTokens(tokens, isItemConjunction);
}
