import { isMatchAt, matchAny, matchTerm } from './matchers';
import { quantity } from './quantityGrammar';
import { hasLetters, type Token } from './tokens';
import { ABBREVIATIONS } from './vocabulary/functionWords';

/** Decides whether `tokens[index]` ends the item that begins at `itemStart`. */
type SeparatorTest = (tokens: Token[], index: number, itemStart: number) => boolean;

// Commas, semicolons and full stops of the Latin, Arabic, CJK, Indic and Ethiopic scripts.
const LIST_PUNCTUATION = /^[,;|!?…，；｜！？、､。｡،؛؟۔।॥፣፤።]/;
// Bullets, arrows, circled numbers, shapes, check marks, and Word's private-use bullets.
const BULLET = /^[•‣⁃·∙・･←-⇿①-⓿■-➿\uE000-\uF8FF]/;
const FOOD_EMOJI = /^[🌭-🌰🌶🌽🍄-🍿🥐-🥯🦀🦐🦑🧀-🧋🫐-🫜]/u;
const MAX_BRACKET_TOKEN_COUNT = 40;
const MAX_ABBREVIATION_LENGTH = 2;

const abbreviation = matchTerm(ABBREVIATIONS);

/** Matches a pair of round brackets with their content. */
export function matchBrackets(tokens: Token[], index: number): number | null {
  if (tokens[index]?.key !== '(') return null;
  const offset = tokens
    .slice(index, index + MAX_BRACKET_TOKEN_COUNT)
    .findIndex(({ key }) => key === ')');
  return offset === -1 ? null : index + offset + 1;
}

const group = matchAny(matchBrackets, quantity);

/** Splits at each separator that is outside brackets and quantities, and drops the separator. */
export function splitTokens(tokens: Token[], isSeparator: SeparatorTest): Token[][] {
  const parts: Token[][] = [];
  let itemStart = 0;
  let groupEnd = 0;
  tokens.forEach((_, index) => {
    if (index < groupEnd || !isSeparator(tokens, index, itemStart)) return;
    // Groups are matched only up to a separator, so text without one is not scanned for them.
    while (groupEnd < index) groupEnd = group(tokens, groupEnd) ?? groupEnd + 1;
    if (groupEnd > index) return;
    parts.push(tokens.slice(itemStart, index));
    itemStart = index + 1;
    groupEnd = itemStart;
  });
  return [...parts, tokens.slice(itemStart)];
}

function followsAbbreviation(tokens: Token[], index: number): boolean {
  const word = tokens[index - 1];
  if (word?.kind !== 'word' || tokens[index]?.hasSpaceBefore) return false;
  return word.key.length <= MAX_ABBREVIATION_LENGTH || isMatchAt(abbreviation, tokens, index - 1);
}

export function isPunctuationSeparator(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  if (token?.kind !== 'symbol') return false;
  if (token.key === '.' || token.key === '/') return !followsAbbreviation(tokens, index);
  return LIST_PUNCTUATION.test(token.text) || BULLET.test(token.text);
}

/** An emoji separates items. Food emoji with no words beside them are the item: "6 🥚". */
export function splitAtEmoji(tokens: Token[]): Token[][] {
  if (!tokens.some(({ kind }) => kind === 'emoji')) return [tokens];
  const hasWords = tokens.some(hasLetters);
  return splitTokens(tokens, (_, index) => {
    const token = tokens[index];
    return token?.kind === 'emoji' && (hasWords || !FOOD_EMOJI.test(token.text));
  });
}
