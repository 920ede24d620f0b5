import { isSameIngredient, parseName } from './ingredientName';
import { isSameItem } from './pantryMatching';
import { splitTerms } from './text';
import type { Language, PantryItem, Recipe, RecipeIngredient } from './types';

export interface HaveShare {
  haveCount: number;
  totalCount: number;
  percentage: number;
}

/** Each staple, with the words that leave it the plain kind that every kitchen has. */
const STAPLE_MODIFIERS = Object.entries({
  water: splitTerms(`boiled, boiling, clean, cold, cooking, cool, drinking, filtered, fresh, hot,
    ice, iced, lukewarm, pasta, salted, tap, warm`),
  salt: splitTerms('coarse, cooking, fine, iodised, iodized, kosher, sea, table'),
  oil: splitTerms('canola, cooking, deep, frying, neutral, rapeseed, sunflower, vegetable'),
});
const NEUTRAL_WORDS = splitTerms('as, extra, for, needed, of, or, pinch, plain, taste, to');

function isStaple({ englishName }: RecipeIngredient): boolean {
  const { words } = parseName(englishName);
  return STAPLE_MODIFIERS.some(
    ([staple, modifiers]) =>
      words.includes(staple) &&
      words.every(
        (word) => word === staple || modifiers.includes(word) || NEUTRAL_WORDS.includes(word),
      ),
  );
}

/**
 * Finds the item that the recipe names in `pantryItemName`, or else the same food. Of two such
 * items it returns the leftover, which should be used first.
 */
export function findSupplyingItem(
  ingredient: RecipeIngredient,
  pantryItems: readonly PantryItem[],
  language: Language,
): PantryItem | undefined {
  const { pantryItemName } = ingredient;
  const namedItems = pantryItemName
    ? pantryItems.filter((item) => isSameIngredient(item.name, pantryItemName, language))
    : [];
  const items =
    namedItems.length > 0
      ? namedItems
      : pantryItems.filter((item) => isSameItem(item, ingredient, language));
  return items.find((item) => item.isLeftover) ?? items[0];
}

export function hasIngredient(
  ingredient: RecipeIngredient,
  pantryItems: readonly PantryItem[],
  language: Language,
): boolean {
  return isStaple(ingredient) || findSupplyingItem(ingredient, pantryItems, language) !== undefined;
}

export function calculateHaveShare(
  { ingredients, language }: Pick<Recipe, 'ingredients' | 'language'>,
  pantryItems: readonly PantryItem[],
): HaveShare {
  const haveCount = ingredients.filter((ingredient) =>
    hasIngredient(ingredient, pantryItems, language),
  ).length;
  const totalCount = ingredients.length;
  return {
    haveCount,
    totalCount,
    percentage: totalCount === 0 ? 0 : Math.round((100 * haveCount) / totalCount),
  };
}
