import {
  createStoredState,
  getRetainedRecipeIds,
  parseStoredJson,
  storedStateSchema,
} from './storedState';
import { INITIAL_USER_STATE, type UserState } from './userState';
import { recipeSchema } from '../api/schemas/recipe';
import type { Recipe } from '../domain/types';
import type { KeyValueStorage } from '../services/storage';

/** Reads and writes one user's keys. */
export class UserStorage {
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private readonly stateKey: string;
  private storedKeys = new Set<string>();

  constructor(storage: KeyValueStorage, userId: string) {
    this.storage = storage;
    this.keyPrefix = `threepot/${userId}/`;
    this.stateKey = `${this.keyPrefix}state`;
  }

  /** Returns null when the stored state is invalid. */
  async readState(): Promise<UserState | null> {
    const values = new Map(await this.storage.multiGet(await this.listKeys()));
    this.storedKeys = new Set(values.keys());
    const json = values.get(this.stateKey);
    if (!json) return INITIAL_USER_STATE;
    const state = parseStoredJson(json, storedStateSchema)?.state;
    if (!state) return null;

    const recipesById: Record<string, Recipe> = {};
    let { revision } = state;
    for (const id of getRetainedRecipeIds(state)) {
      const key = this.getRecipeKey(id);
      const recipe = parseStoredJson(values.get(key) ?? '', recipeSchema);
      if (recipe) {
        recipesById[id] = recipe;
      } else {
        // A sync from revision 0 downloads the recipe again.
        revision = 0;
        this.storedKeys.delete(key);
      }
    }
    return { ...state, recipesById, revision };
  }

  async writeState(state: UserState): Promise<void> {
    const retainedKeys = new Set([this.stateKey]);
    const entries: [string, string][] = [];
    for (const id of getRetainedRecipeIds(state)) {
      const key = this.getRecipeKey(id);
      const recipe = state.recipesById[id];
      retainedKeys.add(key);
      if (recipe && !this.storedKeys.has(key)) entries.push([key, JSON.stringify(recipe)]);
    }
    entries.push([this.stateKey, JSON.stringify(createStoredState(state))]);
    await this.storage.multiSet(entries);
    entries.forEach(([key]) => this.storedKeys.add(key));
    await this.removeKeys([...this.storedKeys].filter((key) => !retainedKeys.has(key)));
  }

  async deleteState(): Promise<void> {
    await this.removeKeys(await this.listKeys());
  }

  private getRecipeKey(recipeId: string): string {
    return `${this.keyPrefix}recipe/${recipeId}`;
  }

  private async listKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
  }

  private async removeKeys(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.storage.multiRemove(keys);
    keys.forEach((key) => this.storedKeys.delete(key));
  }
}
