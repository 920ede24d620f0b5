import {
  matchAhead,
  matchAny,
  matchNot,
  matchOptional,
  matchRepeated,
  matchSequence,
  matchTerm,
  matchToken,
} from './matchers';
import { hasLetters } from './tokens';
import { ARTICLES, PARTITIVES } from './vocabulary/functionWords';
import { NUMBERED_ATTRIBUTES, QUANTITY_LIKE_NAMES } from './vocabulary/names';
import {
  APPROXIMATIONS,
  MULTIPLICATION_SIGNS,
  NUMBER_CONCORDS,
  NUMBER_LINKS,
  NUMBER_WORDS,
  VAGUE_AMOUNTS,
} from './vocabulary/numbers';
import {
  CONTAINERS,
  MEASURES,
  PIECES,
  SIZES,
  STANDALONE_UNITS,
  UNIT_MODIFIERS,
} from './vocabulary/units';

// The grammar of a quantity, from its terms up to `quantity`. Each rule is a `Matcher`.

export const article = matchTerm(ARTICLES);
export const partitive = matchTerm(PARTITIVES);

const fullStop = matchToken(({ key, hasSpaceBefore }) => key === '.' && !hasSpaceBefore);
const hyphen = matchToken(({ key, hasSpaceBefore }) => !hasSpaceBefore && '-‐'.includes(key));
const attachedText = matchToken((token) => !token.hasSpaceBefore && hasLetters(token));
const attachedSuffix = matchToken(
  ({ kind, key, hasSpaceBefore }) => kind === 'word' && !hasSpaceBefore && key.length <= 2,
);

const notName = matchNot(matchTerm(QUANTITY_LIKE_NAMES));
/** Fails inside a hyphenated word such as "half-fat" or "bar-b-que". */
export const wordEnd = matchNot(matchSequence(hyphen, attachedText));
const unitEnd = matchSequence(wordEnd, matchOptional(fullStop));

const times = matchSequence(matchTerm(MULTIPLICATION_SIGNS), wordEnd);
const concord = matchTerm(NUMBER_CONCORDS);
const approximation = matchSequence(matchTerm(APPROXIMATIONS), matchOptional(fullStop));
const modifiers = matchRepeated(matchTerm(UNIT_MODIFIERS));

export const measure = matchSequence(notName, matchTerm(MEASURES), unitEnd);
export const container = matchSequence(modifiers, notName, matchTerm(CONTAINERS), unitEnd);
const standaloneUnit = matchSequence(matchTerm(STANDALONE_UNITS), wordEnd);
const piece = matchAny(
  matchSequence(notName, matchTerm(PIECES), wordEnd),
  // Any other ribs are meat.
  matchSequence(matchTerm({ en: 'rib, ribs' }), matchAhead(matchTerm({ en: 'celery, of celery' }))),
);

/** "kg", "-ounce can", "thin slices" */
const unit = matchSequence(
  matchOptional(hyphen),
  modifiers,
  matchAny(matchSequence(measure, matchOptional(container)), container, piece, standaloneUnit),
);

const size = matchSequence(matchTerm(SIZES), wordEnd);

// Zeros alone are a flour grade.
const digits = matchToken(({ kind, key }) => kind === 'number' && !/^0+$/.test(key));
const numberWord = matchTerm(NUMBER_WORDS);
const notAttribute = matchNot(matchTerm(NUMBERED_ATTRIBUTES));

/** "6", "1 000 g", "2x", but not the digits of "7up", "5-spice" or "2% milk" */
const numericAmount = matchSequence(
  notName,
  digits,
  matchOptional(matchTerm({ symbols: '000' })),
  notAttribute,
  matchAny(unit, size, times, matchSequence(wordEnd, matchNot(attachedSuffix))),
);

const spelledNumber = matchSequence(
  notName,
  matchOptional(article),
  notName,
  numberWord,
  matchOptional(matchSequence(hyphen, numberWord)),
  notAttribute,
);

/** "two cups", "half a dozen", "a tin", "两个" */
const spelledAmountWithUnit = matchAny(
  matchSequence(spelledNumber, matchOptional(matchAny(partitive, article)), unit),
  matchSequence(article, unit),
);

export const spelledAmount = matchAny(
  spelledAmountWithUnit,
  matchSequence(article, size),
  matchSequence(spelledNumber, wordEnd, matchNot(attachedText), matchOptional(size)),
);

/** "a few slices", "large pinch", "tin of" */
const impliedAmount = matchAny(
  matchSequence(
    notName,
    matchAny(matchTerm(VAGUE_AMOUNTS), matchSequence(article, matchTerm(VAGUE_AMOUNTS))),
    wordEnd,
    matchOptional(unit),
  ),
  matchSequence(modifiers, standaloneUnit),
  matchSequence(unit, matchAhead(partitive)),
);

/** The second number of "1 1/2", "4 to 5", "2 x 400g" or "a tray of 30" */
const linkedAmount = matchSequence(
  matchOptional(matchAny(matchTerm(NUMBER_LINKS), times, partitive)),
  matchAny(numericAmount, spelledAmount),
);

/** "(400 g) tins" */
const bracketedAmount = matchSequence(
  matchTerm({ symbols: '(' }),
  matchOptional(approximation),
  linkedAmount,
  matchRepeated(linkedAmount),
  matchTerm({ symbols: ')', en: 'each)' }),
  matchOptional(container),
);

/** "of a cup", as in "3/4 of a cup" */
const fractionUnit = matchSequence(matchTerm({ en: 'of a, of an' }), unit);

const furtherAmounts = matchRepeated(matchAny(linkedAmount, bracketedAmount, fractionUnit));

/** A quantity that is safe to recognize in the middle of text: it has digits or a unit. */
export const explicitQuantity = matchSequence(
  matchOptional(approximation),
  matchAny(
    matchSequence(matchOptional(matchAny(times, concord)), numericAmount),
    spelledAmountWithUnit,
  ),
  furtherAmounts,
);

export const quantity = matchAny(
  explicitQuantity,
  matchSequence(
    matchOptional(approximation),
    matchAny(impliedAmount, spelledAmount),
    furtherAmounts,
  ),
);

/** "kilo 2", the word order of Swahili, Hausa and Italian lists, but not "vitamin C 500" */
export const unitFirstQuantity = matchSequence(matchNot(matchTerm({ en: 'c' })), measure, digits);
