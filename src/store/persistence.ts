import { serializeCalls } from './serializeCalls';
import type { SessionStatusStore } from './sessionStatus';
import type { UserStorage } from './userStorage';
import type { UserStore } from './userStore';

export interface Persistence {
  /** Resolves once the current state is written, or the failure is reported in the status. */
  flush(): Promise<void>;
  /** Writes the current state and ignores later changes. */
  stop(): Promise<void>;
}

/** Writes every state change to storage. */
export function startPersistence(
  store: UserStore,
  userStorage: UserStorage,
  status: SessionStatusStore,
): Persistence {
  let isStopped = false;

  const writeState = serializeCalls(async () => {
    try {
      await userStorage.writeState(store.getState());
      status.setState({ hasStorageWriteFailed: false });
    } catch {
      // Native storage errors have no type. The next state change retries the write.
      status.setState({ hasStorageWriteFailed: true });
    }
  });

  async function flush(): Promise<void> {
    if (!isStopped) await writeState();
  }

  store.subscribe(flush);
  return {
    flush,
    async stop() {
      const finalWrite = flush();
      isStopped = true;
      await finalWrite;
    },
  };
}
