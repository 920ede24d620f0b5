import { concatenateQuantities } from './pantryLimits';
import { createItemLookup, findPantryItem } from './pantryMatching';
import type { CollectionEdit, Draft, Language, PantryItem } from './types';

export type PantryDraft = Draft<PantryItem>;

interface MergeResult {
  mergedItem: PantryDraft;
  isTruncated: boolean;
}

export function convertToDraft({ updatedAt, isDeleted, ...draft }: PantryItem): PantryDraft {
  return draft;
}

/** `target` keeps its name and timestamps, so a merged leftover is as old as its oldest part. */
export function mergeIntoItem(
  target: PantryDraft,
  duplicate: Pick<PantryItem, 'englishName' | 'quantityText'>,
): MergeResult {
  const { quantityText, isTruncated } = concatenateQuantities(
    target.quantityText,
    duplicate.quantityText,
  );
  const englishName = target.englishName ?? duplicate.englishName;
  return { mergedItem: { ...target, quantityText, englishName }, isTruncated };
}

function compareByAge(first: PantryDraft, second: PantryDraft): number {
  return Date.parse(first.addedAt) - Date.parse(second.addedAt) || (first.id < second.id ? -1 : 1);
}

function mergeIntoEarlierItems(items: PantryDraft[], language: Language): PantryDraft[] {
  const uniqueItems: PantryDraft[] = [];
  for (const item of items) {
    const target = findPantryItem(uniqueItems, item, language);
    if (target) uniqueItems[uniqueItems.indexOf(target)] = mergeIntoItem(target, item).mergedItem;
    else uniqueItems.push(item);
  }
  // An item that gained an englishName can match another item in the next pass.
  return uniqueItems.length < items.length ? mergeIntoEarlierItems(uniqueItems, language) : items;
}

/** Merges duplicates into the oldest, whatever the order of `items`, so devices converge. */
export function mergeDuplicatePantryItems(
  items: readonly PantryItem[],
  language: Language,
): CollectionEdit<PantryItem> {
  const findSameItems = createItemLookup(items, language);
  const candidates = items
    .filter((item) => findSameItems(item).length > 1)
    .map(convertToDraft)
    .sort(compareByAge);
  const uniqueItems = mergeIntoEarlierItems(candidates, language);
  const remainingIds = new Set(uniqueItems.map((item) => item.id));
  return {
    upserts: uniqueItems.filter((item) => !candidates.includes(item)),
    deletedIds: candidates.map((item) => item.id).filter((id) => !remainingIds.has(id)),
  };
}
