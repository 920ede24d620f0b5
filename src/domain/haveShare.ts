import { isSameItem } from './pantryMatching';
import type { Language, PantryItem, Recipe, RecipeIngredient } from './types';

export interface HaveShare {
  haveCount: number;
  totalCount: number;
  percentage: number;
}

export function findSupplyingItem(
  ingredient: RecipeIngredient,
  pantryItems: readonly PantryItem[],
  language: Language,
): PantryItem | undefined {
  return pantryItems.find(
    (item) => item.name === ingredient.pantryItemName || isSameItem(item, ingredient, language),
  );
}

export function hasIngredient(
  ingredient: RecipeIngredient,
  pantryItems: readonly PantryItem[],
  language: Language,
): boolean {
  return (
    ['water', 'salt', 'oil'].includes(ingredient.englishName) ||
    findSupplyingItem(ingredient, pantryItems, language) !== undefined
  );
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
