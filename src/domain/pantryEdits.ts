import { getEnglishName } from './catalogue';
import type { IngredientEntry } from './ingredientEntry';
import { isSameIngredient } from './ingredientName';
import { type EntryError, MAX_ITEM_COUNT, sanitizeEntry, validateEntry } from './pantryLimits';
import { findPantryItem } from './pantryMatching';
import { convertToDraft, mergeIntoItem, type PantryDraft } from './pantryMerge';
import type { CollectionEdit, EditContext, PantryItem, PantrySource } from './types';

export type PantryEntry = IngredientEntry & { englishName?: string | null };

export interface EntryRejection {
  entry: PantryEntry;
  reason: EntryError | 'limit_reached';
}

export interface PantryEditResult {
  edit: CollectionEdit<PantryItem>;
  addedNames: string[];
  /** The items that an entry merged into. */
  mergedNames: string[];
  /** The merged items whose quantity lost its oldest parts. */
  truncatedNames: string[];
  rejections: EntryRejection[];
}

function createResult(fields: Partial<PantryEditResult> = {}): PantryEditResult {
  return {
    edit: {},
    addedNames: [],
    mergedNames: [],
    truncatedNames: [],
    rejections: [],
    ...fields,
  };
}

/** Each item of a batch is 1 ms older than the one before, so newest first is the typed order. */
function createItem(
  entry: Required<PantryEntry>,
  source: PantrySource,
  batchIndex: number,
  context: EditContext,
): PantryDraft {
  return {
    id: context.createId(),
    name: entry.name,
    englishName: entry.englishName,
    quantityText: entry.quantityText,
    isLeftover: entry.isLeftover,
    source,
    addedAt: new Date(Date.parse(context.now) - batchIndex).toISOString(),
    freshnessConfirmedAt: null,
  };
}

function recordMerge(result: PantryEditResult, name: string, isTruncated: boolean): void {
  if (!result.mergedNames.includes(name)) result.mergedNames.push(name);
  if (isTruncated && !result.truncatedNames.includes(name)) result.truncatedNames.push(name);
}

/** Adds, merges or rejects each entry in order. An entry with a blank name is ignored. */
export function addPantryEntries(
  items: readonly PantryItem[],
  entries: readonly PantryEntry[],
  source: PantrySource,
  context: EditContext,
): PantryEditResult {
  const result = createResult();
  const initialItems = items.map(convertToDraft);
  const currentItems = [...initialItems];
  for (const entry of entries.map(sanitizeEntry).filter(({ name }) => name !== '')) {
    const reason = validateEntry(entry);
    if (reason) {
      result.rejections.push({ entry, reason });
      continue;
    }
    const englishName = entry.englishName ?? getEnglishName(entry.name, context.language);
    const target = findPantryItem(currentItems, entry, context.language);
    if (target) {
      const { mergedItem, isTruncated } = mergeIntoItem(target, { ...entry, englishName });
      currentItems[currentItems.indexOf(target)] = mergedItem;
      recordMerge(result, target.name, isTruncated);
    } else if (currentItems.length < MAX_ITEM_COUNT) {
      currentItems.push(
        createItem({ ...entry, englishName }, source, result.addedNames.length, context),
      );
      result.addedNames.push(entry.name);
    } else {
      result.rejections.push({ entry, reason: 'limit_reached' });
    }
  }
  return {
    ...result,
    edit: { upserts: currentItems.filter((item) => !initialItems.includes(item)) },
  };
}

function applyEntry(item: PantryItem, entry: IngredientEntry, context: EditContext): PantryDraft {
  const isRenamed = !isSameIngredient(item.name, entry.name, context.language);
  const becomesLeftover = entry.isLeftover && !item.isLeftover;
  return {
    ...convertToDraft(item),
    name: entry.name,
    englishName: isRenamed ? getEnglishName(entry.name, context.language) : item.englishName,
    quantityText: entry.quantityText,
    isLeftover: entry.isLeftover,
    // A leftover's age counts from when it became one, not from when the food was bought.
    ...(becomesLeftover && { addedAt: context.now, freshnessConfirmedAt: null }),
  };
}

/**
 * Applies `entry` to the item `id`, and merges that item into a duplicate if it now has one. An
 * item that another device deleted meanwhile is added again. A blank name changes nothing.
 */
export function updatePantryItem(
  items: readonly PantryItem[],
  id: string,
  entry: IngredientEntry,
  context: EditContext,
): PantryEditResult {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) return addPantryEntries(items, [entry], 'typed', context);

  const sanitizedEntry = sanitizeEntry(entry);
  if (sanitizedEntry.name === '') return createResult();
  const reason = validateEntry(sanitizedEntry);
  if (reason) return createResult({ rejections: [{ entry: sanitizedEntry, reason }] });

  const updatedItem = applyEntry(item, sanitizedEntry, context);
  const otherItems = items.filter((candidate) => candidate !== item);
  const target = findPantryItem(otherItems, updatedItem, context.language);
  if (!target) return createResult({ edit: { upserts: [updatedItem] } });

  const { mergedItem, isTruncated } = mergeIntoItem(convertToDraft(target), updatedItem);
  const result = createResult({ edit: { upserts: [mergedItem], deletedIds: [id] } });
  recordMerge(result, target.name, isTruncated);
  return result;
}
