import { memoize } from '../memoize';
import { splitAtConjunctions } from './conjunctions';
import {
  matchAhead,
  matchAny,
  matchNot,
  matchRepeated,
  matchSequence,
  matchTerm,
  matchToken,
} from './matchers';
import { trimPunctuation } from './punctuation';
import { article, quantity, wordEnd } from './quantityGrammar';
import { isPunctuationSeparator, splitAtEmoji, splitTokens } from './separators';
import { joinTokens, type Token, tokenizeText } from './tokens';
import { splitAtFoods, splitAtQuantities, splitAtSpaces } from './unpunctuatedLists';
import { LEADING_FILLERS, TRAILING_FILLERS } from './vocabulary/functionWords';
import { HEADINGS } from './vocabulary/headings';

/** The article of "an onion", but not of "a dozen eggs" or "A1 sauce". */
const bareArticle = matchSequence(
  matchNot(quantity),
  article,
  matchAhead(matchToken(({ hasSpaceBefore }) => hasSpaceBefore)),
);
/** The second heading of "Fridge: eggs. Pantry: rice." */
const inlineHeading = matchSequence(matchTerm(HEADINGS), matchTerm({ symbols: ':' }));
const leadingFillers = matchRepeated(
  matchAny(matchSequence(matchTerm(LEADING_FILLERS), wordEnd), bareArticle, inlineHeading),
);
const trailingFiller = matchTerm(TRAILING_FILLERS);

function trimPhrase(tokens: Token[]): Token[] {
  const phrase = trimPunctuation(tokens);
  const hasTrailingFiller = trailingFiller(phrase, phrase.length - 1) !== null;
  return trimPunctuation(
    phrase.slice(leadingFillers(phrase, 0) ?? 0, hasTrailingFiller ? -1 : undefined),
  );
}

// A keystroke changes one clause of a long list, so the others come from the cache.
const splitClause = memoize((clause: string): Token[][] =>
  splitAtEmoji(tokenizeText(clause))
    .flatMap(splitAtSpaces)
    .map(trimPhrase)
    .flatMap(splitAtConjunctions)
    .map(trimPhrase)
    .flatMap(splitAtQuantities)
    .flatMap(splitAtFoods)
    .map(trimPunctuation)
    .filter((phrase) => phrase.length > 0),
);

/** Splits a line into phrases. A phrase is one item, or a detail of one such as "2 kg". */
export const splitPhrases = memoize((line: string): Token[][] =>
  splitTokens(tokenizeText(line), isPunctuationSeparator).flatMap((clause) =>
    splitClause(joinTokens(clause)),
  ),
);
