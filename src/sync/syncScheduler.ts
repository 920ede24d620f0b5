import { trySyncRecords } from './trySyncRecords';
import type { UserSession } from './userSession';
import type { Services } from '../services/services';
import { flattenRecordLists } from '../store/records';
import type { UserState } from '../store/userState';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

function hasNewQueuedChange(state: UserState, previousState: UserState): boolean {
  const previousChanges = new Set(flattenRecordLists(previousState.syncQueue));
  return flattenRecordLists(state.syncQueue).some((change) => !previousChanges.has(change));
}

/** Exponential backoff, with jitter so that phones do not retry together after an outage. */
function calculateRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.75 + Math.random() / 4);
}

/**
 * Syncs on launch, foreground, reconnect, edits and live updates, and retries failures.
 * Returns a function that stops it.
 */
export function startSyncScheduler(
  session: UserSession,
  { lifecycle, liveUpdates, network }: Pick<Services, 'lifecycle' | 'liveUpdates' | 'network'>,
): () => void {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  // Null while the app is in the background, and after the scheduler has stopped.
  let disconnectLiveUpdates: (() => void) | null = null;

  async function runSync(): Promise<void> {
    failureCount = (await trySyncRecords(session)) ? 0 : failureCount + 1;
    clearTimeout(retryTimer);
    if (failureCount > 0 && disconnectLiveUpdates) {
      retryTimer = setTimeout(runSync, calculateRetryDelayMs(failureCount));
    }
  }

  function resumeSync(): void {
    disconnectLiveUpdates ??= liveUpdates.connect(session.credentials.token, {
      onConnect: runSync,
      onRecordsChanged(revision) {
        if (revision > session.store.getState().revision) void runSync();
      },
    });
    void runSync();
  }

  function suspendSync(): void {
    clearTimeout(retryTimer);
    disconnectLiveUpdates?.();
    disconnectLiveUpdates = null;
  }

  const stopFunctions = [
    suspendSync,
    lifecycle.subscribe((isForeground) => (isForeground ? resumeSync() : suspendSync())),
    // On a disconnect the sync fails at once with 'offline', which updates the status.
    network.subscribe(() => {
      failureCount = 0;
      void runSync();
    }),
    session.store.subscribe((state, previousState) => {
      if (hasNewQueuedChange(state, previousState)) void runSync();
    }),
  ];
  resumeSync();
  return () => stopFunctions.forEach((stop) => stop());
}
