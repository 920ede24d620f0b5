import { isSameIngredient } from '../ingredientName';
import { matchesSearchQuery } from '../text';
import type { Category, Language } from '../types';
import type { IngredientIllustration } from './illustrations';

export type { IngredientIllustration } from './illustrations';

export interface Food {
  englishName: string;
  category: Category;
  illustration?: IngredientIllustration;
}

export interface NamedItem {
  name: string;
  englishName?: string | null;
}

const FOODS: Food[] = [
  { englishName: 'eggs', category: 'dairy', illustration: 'egg' },
  { englishName: 'onions', category: 'produce', illustration: 'onion' },
  { englishName: 'rice', category: 'pantry', illustration: 'rice' },
  { englishName: 'tomatoes', category: 'produce', illustration: 'tomato' },
  { englishName: 'chicken', category: 'meat_fish', illustration: 'chicken' },
];

export function findFood(name: string, language: Language): Food | undefined {
  return FOODS.find((food) => isSameIngredient(food.englishName, name, language));
}

export function getEnglishName(name: string, language: Language): string | null {
  return findFood(name, language)?.englishName ?? null;
}

export function getCategory(item: NamedItem, language: Language): Category {
  return findFood(item.englishName ?? item.name, language)?.category ?? 'other';
}

export function getIngredientIllustration(
  item: NamedItem & { category?: Category; isLeftover?: boolean },
  language: Language,
): IngredientIllustration {
  return findFood(item.englishName ?? item.name, language)?.illustration ?? 'basket';
}

export function suggestIngredients(
  query: string,
  earlierNames: string[],
  language: Language,
): string[] {
  return [...new Set([...earlierNames, ...getStarterNames(language)])].filter(
    (name) => query !== '' && matchesSearchQuery(name, query),
  );
}

export function getStarterNames(language: Language): string[] {
  return FOODS.map((food) => food.englishName);
}
