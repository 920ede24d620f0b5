import type { Category } from '../types';
import type { IngredientIllustration } from './illustrations';

/** The aisle and picture that a food has, whether or not the catalogue knows its exact name. */
export interface FoodKind {
  category: Category;
  illustration?: IngredientIllustration;
}

export interface Food extends FoodKind {
  englishName: string;
}

export interface NamedItem {
  name: string;
  englishName?: string | null;
}
