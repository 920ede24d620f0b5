import { editWithHistory, renameInHistory } from './ingredientHistory';
import type { Undo, UserStore } from './userStore';
import { hasIngredient } from '../domain/haveShare';
import type { IngredientEntry } from '../domain/ingredientEntry';
import { addPantryEntries, type PantryEditResult } from '../domain/pantry';
import {
  addRecipeIngredients,
  addShoppingEntries,
  getTypedAmount,
  updateShoppingItem,
  type ShoppingEditResult,
  type ShoppingEntry,
} from '../domain/shoppingEdits';
import type { Recipe, ShoppingItem } from '../domain/types';

export interface MissingIngredientsResult {
  addedNames: string[];
  alreadyListedNames: string[];
  /** Not added, because the list is full. */
  rejectedNames: string[];
}

export function addMissingIngredients(store: UserStore, recipe: Recipe): MissingIngredientsResult {
  const { pantryItems, shoppingItems } = store.getState().records;
  const missingIngredients = recipe.ingredients.filter(
    (ingredient) => !hasIngredient(ingredient, pantryItems, recipe.language),
  );
  const context = store.getEditContext();
  const result = addRecipeIngredients(shoppingItems, missingIngredients, recipe, context);
  store.editRecords({ shoppingItems: result.edit });
  return {
    addedNames: result.addedNames,
    alreadyListedNames: result.mergedNames,
    rejectedNames: result.rejections.map(({ entry }) => entry.name),
  };
}

export function addToShoppingList(
  store: UserStore,
  entries: readonly IngredientEntry[],
): ShoppingEditResult & { undo: Undo } {
  const { shoppingItems } = store.getState().records;
  const result = addShoppingEntries(shoppingItems, entries, store.getEditContext());
  const names = [...result.addedNames, ...result.mergedNames];
  return { ...result, undo: editWithHistory(store, { shoppingItems: result.edit }, names) };
}

/** `entry` must be sanitized and valid. */
export function editShoppingItem(
  store: UserStore,
  item: ShoppingItem,
  entry: ShoppingEntry,
): ShoppingEditResult {
  const { shoppingItems } = store.getState().records;
  const result = updateShoppingItem(shoppingItems, item, entry, store.getEditContext().language);
  store.editRecords({ shoppingItems: result.edit });
  renameInHistory(store, item.name, entry.name);
  return result;
}

export function deleteShoppingItems(store: UserStore, ids: string[]): Undo {
  return store.editRecords({ shoppingItems: { deletedIds: ids } });
}

/**
 * Moves the item `id` to the pantry in one edit, so that Undo restores both collections. An item
 * that the pantry rejects stays listed. Returns null if the item is no longer listed.
 */
export function checkOffShoppingItem(
  store: UserStore,
  id: string,
): (PantryEditResult & { undo: Undo }) | null {
  const { pantryItems, shoppingItems } = store.getState().records;
  const item = shoppingItems.find((candidate) => candidate.id === id);
  if (!item) return null;

  const { name, englishName } = item;
  const entry = { name, englishName, quantityText: getTypedAmount(item), isLeftover: false };
  const result = addPantryEntries(pantryItems, [entry], 'shopping', store.getEditContext());
  const deletedIds = result.rejections.length === 0 ? [id] : [];
  const undo = store.editRecords({ pantryItems: result.edit, shoppingItems: { deletedIds } });
  return { ...result, undo };
}
