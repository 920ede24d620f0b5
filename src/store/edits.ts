import {
  applyChanges,
  createRecordLists,
  getRecordId,
  indexRecordsById,
  upsertRecords,
  type Collection,
  type RecordLists,
  type RecordTypes,
} from './records';
import type { UserState } from './userState';
import type { CollectionEdit } from '../domain/types';

export type RecordsEdit = { [C in Collection]?: CollectionEdit<RecordTypes[C]> };

/** Converts an edit to whole records and tombstones. `enqueueChanges` sets their `updatedAt`. */
export function createChanges(records: RecordLists, edit: RecordsEdit): RecordLists {
  return createRecordLists(<C extends Collection>(collection: C) => {
    const { upserts = [], deletedIds = [] }: CollectionEdit<RecordTypes[C]> =
      edit[collection] ?? {};
    const deletedRecords = records[collection].filter((record) =>
      deletedIds.includes(getRecordId(record)),
    );
    return [
      ...upserts.map((draft) => ({ ...draft, isDeleted: false }) as RecordTypes[C]),
      ...deletedRecords.map((record) => ({ ...record, isDeleted: true })),
    ];
  });
}

/** Returns the changes that restore `records` after `changes` have been applied. */
export function invertChanges(records: RecordLists, changes: RecordLists): RecordLists {
  return createRecordLists((collection) => {
    const recordsById = indexRecordsById(records[collection]);
    return changes[collection].map(
      (change) => recordsById.get(getRecordId(change)) ?? { ...change, isDeleted: true },
    );
  });
}

/** Stamps each change later than its record's previous version, even if the clock went back. */
function stampChanges(state: UserState, changes: RecordLists, nowMs: number): RecordLists {
  return createRecordLists((collection) => {
    const queuedById = indexRecordsById(state.syncQueue[collection]);
    return changes[collection].map((change) => {
      const queuedChange = queuedById.get(getRecordId(change));
      const queuedAtMs = queuedChange ? Date.parse(queuedChange.updatedAt) : 0;
      const updatedAtMs = Math.max(nowMs, queuedAtMs + 1, state.lastServerTimeMs + 1);
      return { ...change, updatedAt: new Date(updatedAtMs).toISOString() };
    });
  });
}

export function enqueueChanges(state: UserState, changes: RecordLists, nowMs: number): UserState {
  const stamped = stampChanges(state, changes, nowMs);
  return {
    ...state,
    records: createRecordLists((name) => applyChanges(state.records[name], stamped[name])),
    syncQueue: createRecordLists((name) => upsertRecords(state.syncQueue[name], stamped[name])),
  };
}
