import type { PantryItem } from './types';

export { addPantryEntries, updatePantryItem } from './pantryEdits';
export type { EntryRejection, PantryEditResult, PantryEntry } from './pantryEdits';
export {
  concatenateQuantities,
  MAX_ITEM_COUNT,
  sanitizeEntry,
  validateEntry,
} from './pantryLimits';
export { findPantryItem, isSameItem } from './pantryMatching';
export { mergeDuplicatePantryItems } from './pantryMerge';

const MAX_LEFTOVER_AGE_MS = 3 * 24 * 60 * 60 * 1000;

/** Leftovers first, then newest first. */
export function sortPantryItems(items: readonly PantryItem[]): PantryItem[] {
  return [...items].sort(
    (first, second) =>
      Number(second.isLeftover) - Number(first.isLeftover) ||
      Date.parse(second.addedAt) - Date.parse(first.addedAt),
  );
}

/** The leftovers that were added or last confirmed more than three days before `now` (ISO 8601). */
export function getStaleLeftovers(items: readonly PantryItem[], now: string): PantryItem[] {
  const cutoffTime = Date.parse(now) - MAX_LEFTOVER_AGE_MS;
  return items.filter(
    (item) => item.isLeftover && Date.parse(item.freshnessConfirmedAt ?? item.addedAt) < cutoffTime,
  );
}
