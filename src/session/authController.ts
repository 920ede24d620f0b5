import { createStore } from 'zustand/vanilla';

import { deleteCredentials, readCredentials, writeCredentials } from './credentials';
import { deleteAccount } from '../api/account';
import { getApiErrorCode } from '../api/apiError';
import { requestCode, revokeSession, verifyCode } from '../api/auth';
import { createApiClient, type ApiClient, type UnauthorizedCode } from '../api/client';
import type { Credentials } from '../domain/types';
import type { Services } from '../services/services';
import { UserStorage } from '../store/userStorage';
import { startPurchaseRecovery } from '../sync/purchaseRecovery';
import { startSyncScheduler } from '../sync/syncScheduler';
import { openUserSession, type UserSession } from '../sync/userSession';

type SignOutReason = UnauthorizedCode | 'signed_out';

type AuthState =
  | { status: 'loading' }
  | { status: 'storageFailed' }
  | { status: 'signedOut'; reason?: SignOutReason }
  | { status: 'signedIn'; session: UserSession };

/** Starts and ends the user session. Its server calls reject with an `ApiError`. */
export class AuthController {
  readonly store = createStore<AuthState>(() => ({ status: 'loading' }));
  private readonly services: Services;
  private readonly anonymousClient: ApiClient;
  private stopFunctions: (() => void)[] = [];

  constructor(services: Services) {
    this.services = services;
    this.anonymousClient = createApiClient(services);
  }

  restoreSession(): Promise<void> {
    return this.changeState(async () => {
      const credentials = await readCredentials(this.services.secureStorage);
      return credentials ? this.startSession(credentials) : { status: 'signedOut' };
    });
  }

  requestCode(email: string): Promise<void> {
    return requestCode(this.anonymousClient, email);
  }

  async signIn(email: string, code: string): Promise<void> {
    const credentials = await verifyCode(this.anonymousClient, { email, code });
    await this.changeState(async () => {
      await writeCredentials(this.services.secureStorage, credentials);
      return this.startSession(credentials);
    });
  }

  /** Discards unsynced edits. Works offline: a token that is not revoked expires unused. */
  async signOut(session: UserSession): Promise<void> {
    await this.endSession(session, 'signed_out');
    await revokeSession(session.client).catch(getApiErrorCode);
  }

  async deleteAccount(session: UserSession): Promise<void> {
    await deleteAccount(session.client);
    await this.endSession(session, 'account_deleted');
  }

  stopBackgroundTasks(): void {
    this.stopFunctions.splice(0).forEach((stop) => stop());
  }

  private async startSession(credentials: Credentials): Promise<AuthState> {
    const session: UserSession = await openUserSession(this.services, credentials, (code) =>
      this.endSession(session, code),
    );
    this.stopBackgroundTasks();
    this.stopFunctions = [
      startSyncScheduler(session, this.services),
      startPurchaseRecovery(session, this.services),
    ];
    return { status: 'signedIn', session };
  }

  private async endSession(session: UserSession, reason: SignOutReason): Promise<void> {
    const state = this.store.getState();
    // A late 401 for an earlier session must not end the current one.
    if (state.status !== 'signedIn' || state.session !== session) return;
    this.store.setState({ status: 'loading' }, true);
    this.stopBackgroundTasks();

    const { photos, secureStorage, storage } = this.services;
    const { userId } = session.credentials;
    await this.changeState(async () => {
      await session.persistence.stop();
      // After a 401 the sync queue stays, for when the same user signs in again.
      if (reason !== 'unauthorized') await new UserStorage(storage, userId).deleteState();
      // Dish photos have no other copy, so they outlast a sign-out.
      if (reason === 'account_deleted') await photos.deleteDishPhotos(userId);
      // Last, so that an interrupted account deletion resumes at the next launch.
      await deleteCredentials(secureStorage);
      return { status: 'signedOut', reason };
    });
  }

  private async changeState(loadNextState: () => Promise<AuthState>): Promise<void> {
    // Native storage errors have no type.
    const nextState = await loadNextState().catch((): AuthState => ({ status: 'storageFailed' }));
    this.store.setState(nextState, true);
  }
}
