import { splitTerms } from '../text';
import type { Language } from '../types';
import { type Token, tokenizeText } from './tokens';

/**
 * Returns the index after a match that starts at `index`, or null. Matchers never backtrack and
 * every repetition is bounded, so parsing takes linear time.
 */
type Matcher = (tokens: Token[], index: number) => number | null;

/** Comma-separated terms by language. All languages apply at once, since people mix them. */
export type Vocabulary = Partial<Record<Language | 'symbols', string>>;

const MAX_REPETITION_COUNT = 12;

/** Matches the longest term of the vocabularies, in any case. */
export function matchTerm(...vocabularies: Vocabulary[]): Matcher {
  const termsByFirstKey = new Map<string | undefined, string[][]>();
  const terms = vocabularies
    .flatMap((vocabulary) => Object.values(vocabulary))
    .flatMap(splitTerms)
    .map((term) => tokenizeText(term).map((token) => token.key))
    .sort((first, second) => second.length - first.length);
  for (const keys of terms) {
    termsByFirstKey.set(keys[0], [...(termsByFirstKey.get(keys[0]) ?? []), keys]);
  }
  return (tokens, index) => {
    const term = termsByFirstKey
      .get(tokens[index]?.key)
      ?.find((keys) => keys.every((key, offset) => tokens[index + offset]?.key === key));
    return term ? index + term.length : null;
  };
}

export function matchToken(predicate: (token: Token) => boolean): Matcher {
  return (tokens, index) => {
    const token = tokens[index];
    return token && predicate(token) ? index + 1 : null;
  };
}

export function matchSequence(...matchers: Matcher[]): Matcher {
  return matchers.reduce((matchHead, matchTail) => (tokens, index) => {
    const headEnd = matchHead(tokens, index);
    return headEnd === null ? null : matchTail(tokens, headEnd);
  });
}

/** Takes the first alternative that matches. */
export function matchAny(...matchers: Matcher[]): Matcher {
  return matchers.reduce(
    (matchFirst, matchSecond) => (tokens, index) =>
      matchFirst(tokens, index) ?? matchSecond(tokens, index),
  );
}

export function matchOptional(matcher: Matcher): Matcher {
  return (tokens, index) => matcher(tokens, index) ?? index;
}

/** Matches zero or more times. */
export function matchRepeated(matcher: Matcher): Matcher {
  return (tokens, index) => {
    let end = index;
    for (let count = 0; count < MAX_REPETITION_COUNT; count += 1) {
      const nextEnd = matcher(tokens, end);
      if (nextEnd === null) break;
      end = nextEnd;
    }
    return end;
  };
}

/** A positive lookahead. */
export function matchAhead(matcher: Matcher): Matcher {
  return (tokens, index) => (matcher(tokens, index) === null ? null : index);
}

/** A negative lookahead. */
export function matchNot(matcher: Matcher): Matcher {
  return (tokens, index) => (matcher(tokens, index) === null ? index : null);
}

export function isMatchAt(matcher: Matcher, tokens: Token[], index: number): boolean {
  return matcher(tokens, index) !== null;
}

export function isFullMatch(matcher: Matcher, tokens: Token[]): boolean {
  return matcher(tokens, 0) === tokens.length;
}
