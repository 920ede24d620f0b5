import type { RecordChanges } from '../api/generated';

export type Collection = keyof RecordChanges;
export type RecordTypes = { [C in Collection]: Required<RecordChanges>[C][number] };
export type RecordLists = { [C in Collection]: RecordTypes[C][] };
export type SyncedRecord = RecordTypes[Collection];

type Identifiable = { id: string } | { dishKey: string } | { recipeId: string };

export function getRecordId(record: Identifiable): string {
  if ('id' in record) return record.id;
  return 'dishKey' in record ? record.dishKey : record.recipeId;
}

export function createRecordLists(
  createList: <C extends Collection>(collection: C) => RecordTypes[C][],
): RecordLists {
  return {
    profiles: createList('profiles'),
    pantryItems: createList('pantryItems'),
    shoppingItems: createList('shoppingItems'),
    savedRecipes: createList('savedRecipes'),
    skippedDishes: createList('skippedDishes'),
    cookEvents: createList('cookEvents'),
  };
}

export const EMPTY_RECORD_LISTS = createRecordLists(() => []);

export function flattenRecordLists(lists: RecordLists): SyncedRecord[] {
  return Object.values(lists).flat();
}

export function indexRecordsById<Item extends Identifiable>(records: Item[]): Map<string, Item> {
  return new Map(records.map((record) => [getRecordId(record), record]));
}

/** Returns `records` itself when there are no changes, so that selectors skip a render. */
export function upsertRecords<Item extends Identifiable>(records: Item[], changes: Item[]): Item[] {
  return changes.length === 0 ? records : [...indexRecordsById([...records, ...changes]).values()];
}

/** Like `upsertRecords`, but a tombstone removes its record. */
export function applyChanges<Item extends SyncedRecord>(records: Item[], changes: Item[]): Item[] {
  if (changes.length === 0) return records;
  return upsertRecords(records, changes).filter((record) => !record.isDeleted);
}
