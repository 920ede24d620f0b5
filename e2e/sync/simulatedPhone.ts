import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';

import type { Credentials } from '../../src/domain/types';
import { flattenRecordLists, type SyncedRecord } from '../../src/store/records';
import type { Undo } from '../../src/store/userStore';
import { trySyncRecords } from '../../src/sync/trySyncRecords';
import { openUserSession, type UserSession } from '../../src/sync/userSession';
import { FakeNetwork } from '../../test/fakes/network';
import { FakeStorage } from '../../test/fakes/storage';
import { API_URL } from '../support/addresses';

type Fault = 'none' | 'lostRequest' | 'lostResponse';

/** The app's real store and sync code, on a faulty network and a wrong clock. */
export class SimulatedPhone {
  session!: UserSession;
  clockSkewMs: number;
  undoLastEdit: Undo = () => {};
  /** Every change that this phone queued, with the true time at which it did. */
  readonly writes: { record: SyncedRecord; trueTimeMs: number }[] = [];
  maxSyncDurationMs = 0;
  private fault: Fault = 'none';
  private readonly credentials: Credentials;
  private readonly storage = new FakeStorage();

  constructor(credentials: Credentials, clockSkewMs = 0) {
    this.credentials = credentials;
    this.clockSkewMs = clockSkewMs;
  }

  async launchApp() {
    await this.session?.persistence.stop();
    this.undoLastEdit = () => {};
    const services = {
      httpConfig: { baseURL: API_URL, adapter: this.sendRequest },
      network: new FakeNetwork(),
      storage: this.storage,
      createId: () => crypto.randomUUID(),
      getDeviceTimeMs: () => Date.now() + this.clockSkewMs,
    };
    this.session = await openUserSession(services, this.credentials, () => {});
    this.session.store.subscribe((state, previousState) => {
      const previousChanges = flattenRecordLists(previousState.syncQueue);
      for (const record of flattenRecordLists(state.syncQueue)) {
        if (!previousChanges.includes(record)) this.writes.push({ record, trueTimeMs: Date.now() });
      }
    });
  }

  async syncRecords(fault: Fault = 'none') {
    this.fault = fault;
    const startTimeMs = Date.now();
    await (fault === 'none' ? this.session.syncRecords() : trySyncRecords(this.session));
    this.maxSyncDurationMs = Math.max(this.maxSyncDurationMs, Date.now() - startTimeMs);
  }

  private readonly sendRequest: AxiosAdapter = async (config) => {
    if (this.fault === 'lostRequest') throw new AxiosError('Request lost');
    const response = await getAdapter('http')(config);
    if (this.fault === 'lostResponse') throw new AxiosError('Response lost');
    return response;
  };
}
