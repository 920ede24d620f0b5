/** The format in which `UserState` is kept on the phone. A change needs a new version and a migration. */
import { array, boolean, number, object, string, type ObjectSchema, type Schema } from 'yup';

import type { UserState } from './userState';
import { storeValues } from '../api/generated';
import { entitlementSchema } from '../api/schemas/entitlement';
import { generationSchema } from '../api/schemas/generation';
import { recordListsSchema } from '../api/schemas/records';
import { rejectionSchema } from '../api/schemas/sync';

const STORAGE_VERSION = 1;

/** Recipes have their own keys, because Android limits one value to about 2 MB. */
type StateWithoutRecipes = Omit<UserState, 'recipesById'>;

interface StoredState {
  version: number;
  state: StateWithoutRecipes;
}

export const storedStateSchema: ObjectSchema<StoredState> = object({
  version: number().oneOf([STORAGE_VERSION]).required(),
  state: object({
    records: recordListsSchema,
    syncQueue: recordListsSchema,
    rejections: array(rejectionSchema).required(),
    revision: number().required(),
    hasCompletedFirstSync: boolean().required(),
    lastServerTimeMs: number().required(),
    clockOffsetMs: number().required(),
    generations: array(
      generationSchema
        .omit(['recipes'])
        .shape({ recipeIds: array(string().required()).required() }),
    ).required(),
    pendingGenerationId: string().nullable().defined(),
    entitlement: entitlementSchema.nullable(),
    pendingPurchases: array(
      object({ store: string().oneOf(storeValues).required(), transactionId: string().required() }),
    ).required(),
    ingredientHistory: array(string().required()).required(),
  }).required(),
});

export function createStoredState({ recipesById, ...state }: UserState): StoredState {
  // The phone reads a past cook event only for its photo. The server keeps them all.
  const cookEvents = state.records.cookEvents.filter((event) => event.photoFileName !== null);
  return {
    version: STORAGE_VERSION,
    state: { ...state, records: { ...state.records, cookEvents } },
  };
}

/** Every other recipe is evicted from storage. It stays in memory, for open screens and Undo. */
export function getRetainedRecipeIds(state: StateWithoutRecipes): Set<string> {
  return new Set([
    ...state.generations.flatMap((generation) => generation.recipeIds),
    ...state.records.savedRecipes.map((savedRecipe) => savedRecipe.recipeId),
  ]);
}

/** Returns null when `json` is malformed or fails `schema`. */
export function parseStoredJson<Value>(json: string, schema: Schema<Value>): Value | null {
  try {
    const value: unknown = JSON.parse(json);
    return schema.isValidSync(value, { strict: true }) ? value : null;
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}
