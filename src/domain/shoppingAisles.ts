import { compareNames } from './text';
import type { Category, ShoppingItem } from './types';

/** The order of a walk through a shop. Frozen food comes late, so that it stays frozen. */
export const AISLE_ORDER: Category[] = [
  'produce',
  'bakery',
  'meat_fish',
  'dairy',
  'pantry',
  'spices',
  'frozen',
  'other',
];

interface Aisle {
  category: Category;
  items: ShoppingItem[];
}

/** Returns the aisles that have items, each sorted by name. */
export function groupByAisle(items: readonly ShoppingItem[]): Aisle[] {
  const sortedItems = [...items].sort((first, second) => compareNames(first.name, second.name));
  return AISLE_ORDER.map((category) => ({
    category,
    items: sortedItems.filter((item) => item.category === category),
  })).filter((aisle) => aisle.items.length > 0);
}
