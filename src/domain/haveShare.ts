import { parseName } from './ingredientName';
import { createItemLookup } from './pantryMatching';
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

function createSupplyLookup(
  pantryItems: readonly PantryItem[],
  language: Language,
): (ingredient: RecipeIngredient) => PantryItem | undefined {
  const findSameItems = createItemLookup(pantryItems, language);
  return (ingredient) => {
    const namedItems = ingredient.pantryItemName
      ? findSameItems({ name: ingredient.pantryItemName })
      : [];
    const items = namedItems.length > 0 ? namedItems : findSameItems(ingredient);
    return items.find((item) => item.isLeftover) ?? items[0];
  };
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
  return createSupplyLookup(pantryItems, language)(ingredient);
}

/** Counts the ingredients that are in the pantry or are plain water, salt or oil. */
export function calculateHaveShare(
  { ingredients, language }: Pick<Recipe, 'ingredients' | 'language'>,
  pantryItems: readonly PantryItem[],
): HaveShare {
  const findItem = createSupplyLookup(pantryItems, language);
  const haveCount = ingredients.filter(
    (ingredient) => isStaple(ingredient) || findItem(ingredient),
  ).length;
  const totalCount = ingredients.length;
  const percentage = totalCount === 0 ? 0 : Math.round((100 * haveCount) / totalCount);
  return { haveCount, totalCount, percentage };
}

export function hasIngredient(
  ingredient: RecipeIngredient,
  pantryItems: readonly PantryItem[],
  language: Language,
): boolean {
  return calculateHaveShare({ ingredients: [ingredient], language }, pantryItems).haveCount === 1;
}
