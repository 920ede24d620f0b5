import { syncRecords } from './syncRecords';
import { createApiClient, type ApiClient, type UnauthorizedCode } from '../api/client';
import type { Credentials } from '../domain/types';
import type { DataServices } from '../services/services';
import { startPersistence, type Persistence } from '../store/persistence';
import { serializeCalls } from '../store/serializeCalls';
import { createSessionStatusStore, type SessionStatusStore } from '../store/sessionStatus';
import { INITIAL_USER_STATE } from '../store/userState';
import { UserStorage } from '../store/userStorage';
import { createUserStore, type UserStore } from '../store/userStore';

/** One signed-in user's data and server connection. Nothing in it is shared with another user. */
export interface UserSession {
  credentials: Credentials;
  client: ApiClient;
  store: UserStore;
  status: SessionStatusStore;
  persistence: Persistence;
  /** Uploads the sync queue and pulls every page. Rejects with an `ApiError`. */
  syncRecords(): Promise<void>;
}

export async function openUserSession(
  services: DataServices,
  credentials: Credentials,
  onUnauthorized: (code: UnauthorizedCode) => void,
): Promise<UserSession> {
  const userStorage = new UserStorage(services.storage, credentials.userId);
  const storedState = await userStorage.readState();
  const store = createUserStore(storedState ?? INITIAL_USER_STATE, services);
  const status = createSessionStatusStore();
  status.setState({ wasStorageReset: storedState === null });

  const session: UserSession = {
    credentials,
    client: createApiClient(services, { token: credentials.token, onUnauthorized }),
    store,
    status,
    persistence: startPersistence(store, userStorage, status),
    syncRecords: serializeCalls(() => syncRecords(session, services.getDeviceTimeMs)),
  };
  return session;
}
