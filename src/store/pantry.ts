import { editWithHistory, renameInHistory } from './ingredientHistory';
import type { Undo, UserStore } from './userStore';
import type { IngredientEntry } from '../domain/ingredientEntry';
import {
  addPantryEntries,
  updatePantryItem,
  type PantryEditResult,
  type PantryEntry,
} from '../domain/pantry';
import type { PantryItem, PantrySource } from '../domain/types';

export function addToPantry(
  store: UserStore,
  entries: readonly PantryEntry[],
  source: PantrySource,
): PantryEditResult & { undo: Undo } {
  const { pantryItems } = store.getState().records;
  const result = addPantryEntries(pantryItems, entries, source, store.getEditContext());
  const names = [...result.addedNames, ...result.mergedNames];
  return { ...result, undo: editWithHistory(store, { pantryItems: result.edit }, names) };
}

/** `entry` must be sanitized and valid. */
export function editPantryItem(
  store: UserStore,
  item: PantryItem,
  entry: IngredientEntry,
): PantryEditResult {
  const { pantryItems } = store.getState().records;
  const result = updatePantryItem(pantryItems, item.id, entry, store.getEditContext());
  store.editRecords({ pantryItems: result.edit });
  renameInHistory(store, item.name, entry.name);
  return result;
}

export function deletePantryItems(store: UserStore, ids: string[]): Undo {
  return store.editRecords({ pantryItems: { deletedIds: ids } });
}

export function confirmLeftoversFresh(store: UserStore, ids: string[]): void {
  const { now } = store.getEditContext();
  const { pantryItems } = store.getState().records;
  const upserts = pantryItems
    .filter((item) => ids.includes(item.id))
    .map((item) => ({ ...item, freshnessConfirmedAt: now }));
  store.editRecords({ pantryItems: { upserts } });
}
