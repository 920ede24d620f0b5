import { createStore, type StoreApi } from 'zustand/vanilla';

import { createChanges, enqueueChanges, invertChanges, type RecordsEdit } from './edits';
import type { RecordLists } from './records';
import type { UserState } from './userState';
import type { EditContext } from '../domain/types';
import type { DataServices } from '../services/services';

export type Undo = () => void;

export interface UserStore extends StoreApi<UserState> {
  /** Applies `edit` and queues it for sync, in one state update. */
  editRecords(edit: RecordsEdit): Undo;
  getEditContext(): EditContext;
}

export function createUserStore(
  initialState: UserState,
  { createId, getDeviceTimeMs }: Pick<DataServices, 'createId' | 'getDeviceTimeMs'>,
): UserStore {
  const store = createStore<UserState>(() => initialState);

  function estimateServerTimeMs(): number {
    return getDeviceTimeMs() + store.getState().clockOffsetMs;
  }

  function commitChanges(changes: RecordLists): void {
    store.setState((state) => enqueueChanges(state, changes, estimateServerTimeMs()));
  }

  return {
    ...store,
    editRecords(edit) {
      const { records } = store.getState();
      const changes = createChanges(records, edit);
      commitChanges(changes);
      return () => commitChanges(invertChanges(records, changes));
    },
    getEditContext: () => ({
      language: store.getState().records.profiles[0]?.language ?? 'en',
      now: new Date(estimateServerTimeMs()).toISOString(),
      createId,
    }),
  };
}
