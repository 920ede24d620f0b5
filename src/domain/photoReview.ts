import type { IngredientEntry } from './ingredientEntry';
import { isSameIngredient } from './ingredientName';
import { concatenateQuantities, findPantryItem, type EntryRejection } from './pantry';
import type { DetectedItem, EditContext, Language, PantryItem } from './types';

export interface ReviewItem extends IngredientEntry {
  id: string;
  englishName: string | null;
  isChecked: boolean;
}

type ReviewContext = Pick<EditContext, 'language' | 'createId'>;

function replaceItem(items: readonly ReviewItem[], replacement: ReviewItem): ReviewItem[] {
  return items.map((item) => (item.id === replacement.id ? replacement : item));
}

function mergeQuantity(target: ReviewItem, duplicate: IngredientEntry): ReviewItem {
  const { quantityText } = concatenateQuantities(target.quantityText, duplicate.quantityText);
  return { ...target, quantityText };
}

/** A food that is in the pantry starts unchecked. One that is in `items` keeps its check. */
export function addDetectedItems(
  items: readonly ReviewItem[],
  detectedItems: readonly DetectedItem[],
  pantryItems: readonly PantryItem[],
  { language, createId }: ReviewContext,
): ReviewItem[] {
  const mergedItems = [...items];
  for (const detectedItem of detectedItems) {
    const target = findPantryItem(mergedItems, detectedItem, language);
    if (!target) {
      const isChecked = !findPantryItem(pantryItems, detectedItem, language);
      mergedItems.push({ ...detectedItem, id: createId(), isChecked });
    } else if (target.quantityText !== detectedItem.quantityText) {
      // An equal quantity is the same food in two overlapping photos.
      mergedItems[mergedItems.indexOf(target)] = mergeQuantity(target, detectedItem);
    }
  }
  return mergedItems;
}

export function toggleReviewItem(items: readonly ReviewItem[], item: ReviewItem): ReviewItem[] {
  return replaceItem(items, { ...item, isChecked: !item.isChecked });
}

export function createBlankReviewItem(id: string): ReviewItem {
  return {
    id,
    name: '',
    englishName: null,
    quantityText: null,
    isLeftover: false,
    isChecked: true,
  };
}

/** Applies `entry` to `item` and checks it. Appends a new `item`, and merges a duplicate. */
export function saveReviewItem(
  items: readonly ReviewItem[],
  item: ReviewItem,
  entry: IngredientEntry,
  language: Language,
): ReviewItem[] {
  const englishName = isSameIngredient(item.name, entry.name, language) ? item.englishName : null;
  const savedItem = { ...entry, id: item.id, englishName, isChecked: true };
  const otherItems = items.filter(({ id }) => id !== item.id);
  const target = findPantryItem(otherItems, savedItem, language);
  if (target) return replaceItem(otherItems, { ...mergeQuantity(target, entry), isChecked: true });
  const isNew = otherItems.length === items.length;
  return isNew ? [...items, savedItem] : replaceItem(items, savedItem);
}

/** Returns what a confirmation did not add: the rejected items, then the unchecked ones. */
export function getRemainingItems(
  items: readonly ReviewItem[],
  rejections: readonly EntryRejection[],
  language: Language,
): ReviewItem[] {
  const rejectedEntries = rejections.map(({ entry }) => entry);
  return [
    ...items.filter((item) => item.isChecked && findPantryItem(rejectedEntries, item, language)),
    ...items.filter((item) => !item.isChecked),
  ];
}
