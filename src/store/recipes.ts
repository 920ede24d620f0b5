import type { Undo, UserStore } from './userStore';
import type { Recipe } from '../domain/types';

/** Omits a recipe that is not on the phone, which the next sync downloads. */
export function findRecipes(recipesById: Record<string, Recipe>, recipeIds: string[]): Recipe[] {
  return recipeIds.flatMap((recipeId) => recipesById[recipeId] ?? []);
}

export function saveRecipe(store: UserStore, recipeId: string): void {
  const savedAt = store.getEditContext().now;
  store.editRecords({ savedRecipes: { upserts: [{ recipeId, savedAt }] } });
}

export function unsaveRecipe(store: UserStore, recipeId: string): Undo {
  return store.editRecords({ savedRecipes: { deletedIds: [recipeId] } });
}

export function skipDish(store: UserStore, { dishKey, title, language }: Recipe): Undo {
  const skippedAt = store.getEditContext().now;
  return store.editRecords({
    skippedDishes: { upserts: [{ dishKey, title, language, skippedAt }] },
  });
}

export function unskipDish(store: UserStore, dishKey: string): Undo {
  return store.editRecords({ skippedDishes: { deletedIds: [dishKey] } });
}
