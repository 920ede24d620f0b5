import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiErrorCode } from '../api/apiError';

/** State that lasts only as long as the process. */
export interface SessionStatus {
  /** Why the last sync failed, or null if it succeeded. */
  syncErrorCode: ApiErrorCode | null;
  hasStorageWriteFailed: boolean;
  /** The stored state failed validation, so the user's data was downloaded again. */
  wasStorageReset: boolean;
  isGenerating: boolean;
  /** Why the last generation failed, or null if it succeeded. */
  generationErrorCode: ApiErrorCode | null;
}

export type SessionStatusStore = StoreApi<SessionStatus>;

export function createSessionStatusStore(): SessionStatusStore {
  return createStore<SessionStatus>(() => ({
    syncErrorCode: null,
    hasStorageWriteFailed: false,
    wasStorageReset: false,
    isGenerating: false,
    generationErrorCode: null,
  }));
}
