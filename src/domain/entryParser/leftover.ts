import { isMatchAt, matchAny, matchOptional, matchSequence, matchTerm } from './matchers';
import { trimPunctuation } from './punctuation';
import { partitive } from './quantityGrammar';
import { joinTokens, type Token, tokenizeText } from './tokens';
import { LEFTOVER_ADJECTIVES, LEFTOVER_NOUNS } from './vocabulary/functionWords';

/** Afrikaans and German join the marker to the food: "oorskietrys", "Nudelreste". */
const COMPOUND_MARKER = /\boorskiet(?=\p{L}{3})|(?<=\p{L}{4})reste\b/iu;

export const leftoverMarker = matchTerm(LEFTOVER_ADJECTIVES, LEFTOVER_NOUNS);

const markerPhrase = matchAny(
  matchSequence(matchTerm({ symbols: '(' }), leftoverMarker, matchTerm({ symbols: ')' })),
  matchSequence(leftoverMarker, matchOptional(partitive)),
);

/** Returns `phrase` without its word for "leftover", or null if it has none. */
export function removeLeftoverMarker(phrase: Token[]): Token[] | null {
  const start = phrase.findIndex((_, index) => isMatchAt(markerPhrase, phrase, index));
  const end = markerPhrase(phrase, start);
  if (end !== null) {
    const text = `${joinTokens(phrase.slice(0, start))} ${joinTokens(phrase.slice(end))}`;
    const remainder = trimPunctuation(tokenizeText(text));
    // "leftover rice from last night" has two markers.
    return removeLeftoverMarker(remainder) ?? remainder;
  }
  const text = joinTokens(phrase);
  return COMPOUND_MARKER.test(text) ? tokenizeText(text.replace(COMPOUND_MARKER, '')) : null;
}
