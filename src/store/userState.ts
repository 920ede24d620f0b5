import { EMPTY_RECORD_LISTS, flattenRecordLists, type RecordLists } from './records';
import type { PurchaseRequest, Rejection } from '../api/generated';
import type { Entitlement, Generation, Recipe } from '../domain/types';

export interface GenerationSummary extends Omit<Generation, 'recipes'> {
  recipeIds: string[];
}

/** Everything that the phone keeps for one user. */
export interface UserState {
  /** What the screens show: the server's records with `syncQueue` applied. */
  records: RecordLists;
  /** The latest unacknowledged change to each record, tombstones included. */
  syncQueue: RecordLists;
  /** The queued changes that the last sync refused. */
  rejections: Rejection[];
  /** The sync cursor. */
  revision: number;
  hasCompletedFirstSync: boolean;
  /** The server's time at the last sync. No synced record has a later `updatedAt`. */
  lastServerTimeMs: number;
  /** Server time minus device time, measured at the last sync. */
  clockOffsetMs: number;
  /** Newest first. */
  generations: GenerationSummary[];
  recipesById: Record<string, Recipe>;
  /** Reused until its recipes arrive, so that a lost response is never charged twice. */
  pendingGenerationId: string | null;
  entitlement: Entitlement | null;
  /** Paid transactions that the server has not confirmed. */
  pendingPurchases: PurchaseRequest[];
  /** Ingredient names that the user entered, most recent first. */
  ingredientHistory: string[];
}

export const INITIAL_USER_STATE: UserState = {
  records: EMPTY_RECORD_LISTS,
  syncQueue: EMPTY_RECORD_LISTS,
  rejections: [],
  revision: 0,
  hasCompletedFirstSync: false,
  lastServerTimeMs: 0,
  clockOffsetMs: 0,
  generations: [],
  recipesById: {},
  pendingGenerationId: null,
  entitlement: null,
  pendingPurchases: [],
  ingredientHistory: [],
};

export function countUnsyncedChanges(state: UserState): number {
  return flattenRecordLists(state.syncQueue).length;
}
