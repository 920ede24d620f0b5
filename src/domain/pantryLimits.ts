import type { IngredientEntry } from './ingredientEntry';
import { countCodePoints, sanitizeText } from './text';

export const MAX_ITEM_COUNT = 200;
/** In code points, as the server counts. */
const MAX_NAME_LENGTH = 60;
/** In code points, as the server counts. */
const MAX_QUANTITY_LENGTH = 120;

const QUANTITY_SEPARATOR = ' + ';

export type EntryError = 'name_too_long' | 'quantity_too_long';

type EntryText = Pick<IngredientEntry, 'name' | 'quantityText'>;

interface ConcatenatedQuantity {
  quantityText: string | null;
  isTruncated: boolean;
}

/** Sanitizes `name` and `quantityText`. A blank `quantityText` becomes null. */
export function sanitizeEntry<Entry extends EntryText>(entry: Entry): Entry {
  return {
    ...entry,
    name: sanitizeText(entry.name),
    quantityText: sanitizeText(entry.quantityText ?? '') || null,
  };
}

/** Returns the length limit that the entry exceeds, or null. */
export function validateEntry({ name, quantityText }: EntryText): EntryError | null {
  if (countCodePoints(name) > MAX_NAME_LENGTH) return 'name_too_long';
  if (countCodePoints(quantityText ?? '') > MAX_QUANTITY_LENGTH) return 'quantity_too_long';
  return null;
}

/** Joins two valid quantities, and drops the oldest parts that exceed `MAX_QUANTITY_LENGTH`. */
export function concatenateQuantities(
  olderQuantity: string | null,
  newerQuantity: string | null,
): ConcatenatedQuantity {
  if (!olderQuantity || !newerQuantity) {
    return { quantityText: olderQuantity || newerQuantity || null, isTruncated: false };
  }
  const parts = [...olderQuantity.split(QUANTITY_SEPARATOR), newerQuantity];
  const initialPartCount = parts.length;
  while (countCodePoints(parts.join(QUANTITY_SEPARATOR)) > MAX_QUANTITY_LENGTH) parts.shift();
  return {
    quantityText: parts.join(QUANTITY_SEPARATOR),
    isTruncated: parts.length < initialPartCount,
  };
}
