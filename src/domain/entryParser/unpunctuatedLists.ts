import pluralize from 'pluralize';

import { findFood } from '../catalogue';
import { isMatchAt, matchTerm } from './matchers';
import { continuesName, matchTrailingQuantity } from './quantity';
import { quantity, spelledAmount } from './quantityGrammar';
import { matchBrackets } from './separators';
import { hasLetters, joinTokens, type Token } from './tokens';
import { PRODUCT_NOUNS } from './vocabulary/names';

interface Span {
  start: number;
  end: number;
}

const FOOD_WORD_COUNTS = [3, 2, 1];
/** The most foods that one name plausibly strings together: "lemon garlic butter". */
const MAX_COMPOUND_FOOD_COUNT = 3;

const productNoun = matchTerm(PRODUCT_NOUNS);

function splitAtIndexes(tokens: Token[], boundaries: number[]): Token[][] {
  return [0, ...boundaries].map((start, index) => tokens.slice(start, boundaries[index]));
}

/** Chinese, Japanese and Thai put no space inside a name, so a space separates items. */
export function splitAtSpaces(phrase: Token[]): Token[][] {
  const indexes = phrase.flatMap(({ kind, hasSpaceBefore }, index) =>
    kind === 'character' && hasSpaceBefore && phrase[index - 1]?.kind === 'character'
      ? [index]
      : [],
  );
  return splitAtIndexes(phrase, indexes);
}

function findQuantitySpans(phrase: Token[], firstIndex: number): Span[] {
  const spans: Span[] = [];
  let start = firstIndex;
  while (start < phrase.length) {
    const isWordStart = phrase[start]?.hasSpaceBefore;
    const end =
      matchTrailingQuantity(phrase, start) ?? (isWordStart ? spelledAmount(phrase, start) : null);
    if (end !== null) spans.push({ start, end });
    start = end ?? matchBrackets(phrase, start) ?? start + 1;
  }
  return spans;
}

/** Items start at their quantity if the first item does, and else end at it. */
function findItemBoundaries(phrase: Token[]): number[] {
  const leadingEnd = quantity(phrase, 0);
  const spans = findQuantitySpans(phrase, (leadingEnd ?? 0) + 1);
  const innerSpans = spans.filter(({ end }) => hasLetters(phrase[end]));
  if (leadingEnd !== null) {
    return innerSpans.map(({ start }) => start).filter((start) => !continuesName(phrase, start));
  }
  const endsWithQuantity = spans.at(-1)?.end === phrase.length;
  return innerSpans
    .map(({ end }) => end)
    .filter((end) => endsWithQuantity || phrase[end - 1]?.key === '.');
}

/** Splits "6 eggs 2 onions" and "eggs 6 onions 2". */
export function splitAtQuantities(phrase: Token[]): Token[][] {
  return splitAtIndexes(phrase, findItemBoundaries(phrase));
}

/**
 * Splits "eggs milk rice" if it consists of catalogue foods and cannot be one name. A noun that
 * modifies another is singular in English, so "egg noodles" stays whole.
 */
export function splitAtFoods(phrase: Token[]): Token[][] {
  const foods: Token[][] = [];
  for (let start = 0; start < phrase.length;) {
    const food = FOOD_WORD_COUNTS.map((count) => phrase.slice(start, start + count)).find((words) =>
      findFood(joinTokens(words), 'en'),
    );
    if (!food) return [phrase];
    foods.push(food);
    start += food.length;
  }
  const hasPluralModifier = foods
    .slice(0, -1)
    .map(joinTokens)
    .some((name) => pluralize(name, 1) !== name);
  const isProduct = foods.length === 2 && isMatchAt(productNoun, phrase, phrase.length - 1);
  const isList = (hasPluralModifier && !isProduct) || foods.length > MAX_COMPOUND_FOOD_COUNT;
  return isList ? foods : [phrase];
}
