import pluralize from 'pluralize';

import { findFood } from '../catalogue';
import { isFullMatch, matchTerm } from './matchers';
import { continuesName, matchTrailingQuantity } from './quantity';
import { quantity, spelledAmount } from './quantityGrammar';
import { matchBrackets } from './separators';
import { hasLetters, joinTokens, type Token } from './tokens';
import { FLAVOURINGS, PRODUCT_NOUNS } from './vocabulary/names';

interface Span {
  start: number;
  end: number;
}

const FOOD_WORD_COUNTS = [3, 2, 1];

const flavouring = matchTerm(FLAVOURINGS);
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

/** Whether a run of foods is one name, as "egg noodles" and "lemon garlic butter" are. */
function isCompoundName(foods: Token[][]): boolean {
  const modifiers = foods.slice(0, -1);
  // A noun that modifies another is singular in English.
  const areSingular = modifiers.map(joinTokens).every((name) => pluralize(name, 1) === name);
  const isProduct = isFullMatch(productNoun, foods.flat().slice(-1));
  if (foods.length === 2) return areSingular || isProduct;
  const areFlavourings = modifiers.every((modifier) => isFullMatch(flavouring, modifier));
  return foods.length === 3 && areSingular && (isProduct || areFlavourings);
}

/** Splits "chicken onion rice" if it consists of catalogue foods and is not one name. */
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
  return isCompoundName(foods) ? [phrase] : foods;
}
