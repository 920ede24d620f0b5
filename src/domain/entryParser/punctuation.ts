import type { Token } from './tokens';

// The key of a symbol such as "㎏" consists of letters.
const MEANINGFUL_SYMBOL = /^[%٪®°\p{Sc}\p{L}]/u;
const APPROXIMATION_SIGN = /^[~±≈]/;

const ENCLOSING_PAIRS = ['()', '[]', '""', '“”', '„“', '«»', '「」'];

function isContent({ kind, key }: Token, index: number, tokens: Token[]): boolean {
  if (kind !== 'symbol' || MEANINGFUL_SYMBOL.test(key)) return true;
  return APPROXIMATION_SIGN.test(key) && tokens[index + 1]?.kind === 'number';
}

/** Whether `token` is the bracket or quotation mark that `content` lacks. */
function completesPair(token: Token | undefined, content: Token[]): boolean {
  if (!token) return false;
  return ENCLOSING_PAIRS.some(
    (pair) =>
      pair.includes(token.key) && content.filter(({ key }) => pair.includes(key)).length % 2 === 1,
  );
}

/** Removes the punctuation at both ends, except a bracket whose counterpart stays. */
export function trimPunctuation(tokens: Token[]): Token[] {
  const start = tokens.findIndex(isContent);
  if (start === -1) return [];
  const end = tokens.findLastIndex(isContent) + 1;
  const content = tokens.slice(start, end);
  if (completesPair(tokens[end], content)) return tokens.slice(start, end + 1);
  return completesPair(tokens[start - 1], content) ? tokens.slice(start - 1, end) : content;
}
