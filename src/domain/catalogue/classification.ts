import type { Category, Language } from '../types';
import { findFood } from './foodLookup';
import { findFoodKind } from './headNoun';
import type { IngredientIllustration } from './illustrations';
import type { FoodKind, NamedItem } from './types';

interface IllustratedItem extends NamedItem {
  category?: Category;
  isLeftover?: boolean;
}

/** Produce has the neutral basket, because any one fruit or vegetable would be a wrong picture. */
const CATEGORY_ILLUSTRATIONS: Record<Category, IngredientIllustration> = {
  produce: 'basket',
  meat_fish: 'meat',
  dairy: 'milk',
  bakery: 'grain',
  pantry: 'jar',
  frozen: 'ice',
  spices: 'salt',
  other: 'basket',
};

const FROZEN = /\b(?:frozen|bevrore|gevries|tiefgek|congelad|surgel|diepvries)/i;
const PRESERVED = /\b(?:canned|tinned|dried|pickled|gedroogde|getrocknete|en lata|en conserve)\b/i;

function findItemKind({ name, englishName }: NamedItem, language: Language): FoodKind | undefined {
  // An English name that is unknown rules out a guess from the head noun of `name`.
  return englishName
    ? (findFoodKind(englishName, 'en') ?? findFood(name, language))
    : findFoodKind(name, language);
}

/** Returns the aisle. Frozen, tinned and dried foods are not in the aisle of the fresh ones. */
export function getCategory(item: NamedItem, language: Language): Category {
  const kind = findItemKind(item, language);
  const names = `${item.name} ${item.englishName ?? ''}`;
  if (FROZEN.test(names)) return 'frozen';
  if (PRESERVED.test(names)) return kind?.illustration === 'herb' ? 'spices' : 'pantry';
  return kind?.category ?? 'other';
}

/** Returns the food's own picture, else a pot for a leftover, else the picture of its aisle. */
export function getIngredientIllustration(
  item: IllustratedItem,
  language: Language,
): IngredientIllustration {
  const illustration = findItemKind(item, language)?.illustration;
  if (illustration) return illustration;
  return item.isLeftover
    ? 'stew'
    : CATEGORY_ILLUSTRATIONS[item.category ?? getCategory(item, language)];
}
