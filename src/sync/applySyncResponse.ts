import type { SyncResponse } from '../api/generated';
import {
  applyChanges,
  createRecordLists,
  EMPTY_RECORD_LISTS,
  flattenRecordLists,
  getRecordId,
  indexRecordsById,
  upsertRecords,
  type RecordLists,
} from '../store/records';
import { applyServerData } from '../store/serverData';
import type { UserState } from '../store/userState';

interface SyncExchange {
  sentChanges: RecordLists;
  response: SyncResponse;
  /** The device's time when the response arrived. */
  deviceTimeMs: number;
}

export function applySyncResponse(
  state: UserState,
  { sentChanges, response, deviceTimeMs }: SyncExchange,
): UserState {
  const pulledChanges: RecordLists = { ...EMPTY_RECORD_LISTS, ...response.changes };
  const rejectedIds = new Set(response.rejections.map((rejection) => rejection.id));
  // Compared by identity: a record edited during the request is a new object, and stays queued.
  const acknowledgedChanges = new Set(
    flattenRecordLists(sentChanges).filter((change) => !rejectedIds.has(getRecordId(change))),
  );

  const syncQueue = createRecordLists((collection) => {
    const pulledById = indexRecordsById(pulledChanges[collection]);
    return state.syncQueue[collection].filter((change) => {
      const pulledChange = pulledById.get(getRecordId(change));
      const isSuperseded = pulledChange !== undefined && pulledChange.updatedAt > change.updatedAt;
      return !acknowledgedChanges.has(change) && !isSuperseded;
    });
  });

  const serverTimeMs = Date.parse(response.serverTime);
  return {
    ...applyServerData(state, response),
    records: createRecordLists((collection) =>
      applyChanges(
        state.records[collection],
        upsertRecords(pulledChanges[collection], syncQueue[collection]),
      ),
    ),
    syncQueue,
    rejections: response.rejections,
    revision: response.revision,
    hasCompletedFirstSync: state.hasCompletedFirstSync || !response.hasMore,
    lastServerTimeMs: serverTimeMs,
    clockOffsetMs: serverTimeMs - deviceTimeMs,
  };
}
