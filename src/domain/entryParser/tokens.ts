import { memoize } from '../memoize';
import { normalizeForComparison } from '../text';

/** A `character` is one letter of a script that puts no spaces between words. */
type TokenKind = 'number' | 'character' | 'word' | 'emoji' | 'symbol';

export interface Token {
  /** As typed. */
  text: string;
  /** Normalized, for comparison with the vocabulary. */
  key: string;
  kind: TokenKind;
  hasSpaceBefore: boolean;
}

/** In order of precedence. The ranges are Thai, kana and Han. */
const TOKEN_PATTERNS: { kind: TokenKind; pattern: RegExp }[] = [
  { kind: 'character', pattern: /(?=\p{L})[\u0E00-\u0E7F\u3005-\u30FF\u3400-\u9FFF]\p{M}*/uy },
  {
    kind: 'word',
    pattern: /(?:(?![\u0E00-\u0E7F\u3005-\u30FF\u3400-\u9FFF])\p{L}[\p{M}\p{Cf}]*)+/uy,
  },
  // The Afrikaans article, and the apostrophe that changes the sound of a Hebrew letter.
  { kind: 'word', pattern: /^['‘’]n$|(?<=[\u05D0-\u05EA])['’\u05F3]/y },
  { kind: 'emoji', pattern: /[\d#*]\uFE0F?\u20E3|\p{Regional_Indicator}/uy },
  {
    kind: 'emoji',
    pattern: /(?![©®™])\p{Extended_Pictographic}[\p{Emoji_Modifier}\p{M}\p{Cf}]*/uy,
  },
  { kind: 'number', pattern: /(?:^\.)?\p{Nd}+(?:[.,/⁄．／٫٬،]\p{Nd}+)*|[¼-¾⅐-⅞]/uy },
  { kind: 'symbol', pattern: /[^]\p{M}*/uy },
];

function readToken(chunk: string, offset: number): Token {
  for (const { kind, pattern } of TOKEN_PATTERNS) {
    pattern.lastIndex = offset;
    const text = pattern.exec(chunk)?.[0];
    if (text)
      return { text, key: normalizeForComparison(text), kind, hasSpaceBefore: offset === 0 };
  }
  throw new RangeError(`offset must be below ${chunk.length}, got ${offset}`);
}

const tokenizeChunk = memoize((chunk: string): Token[] => {
  const tokens: Token[] = [];
  for (let offset = 0; offset < chunk.length;) {
    const token = readToken(chunk, offset);
    tokens.push(token);
    offset += token.text.length;
  }
  return tokens;
});

/** Splits sanitized text into tokens. `joinTokens` is the inverse. */
export function tokenizeText(text: string): Token[] {
  return text.split(' ').flatMap((chunk) => tokenizeChunk(chunk));
}

export function joinTokens(tokens: Token[]): string {
  return tokens
    .map(({ text, hasSpaceBefore }, index) => (hasSpaceBefore && index > 0 ? ` ${text}` : text))
    .join('');
}

export function hasLetters(token: Token | undefined): boolean {
  return token?.kind === 'word' || token?.kind === 'character';
}
