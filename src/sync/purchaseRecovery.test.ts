import { RETRY_INTERVAL_MS, startPurchaseRecovery } from './purchaseRecovery';
import type { UserSession } from './userSession';
import { createNetworkError } from '../../test/fakes/httpServer';
import { addPurchaseVerifier } from '../../test/fakes/purchaseVerifier';
import type { TestServices } from '../../test/testServices';
import { createSyncedSession } from '../../test/testSession';
import { BillingError } from '../services/billing';
import { addPendingPurchase } from '../store/pendingPurchases';

let services: TestServices;
let session: UserSession;

const RETRY_TRIGGERS = Object.entries({
  reconnect: () => services.network.setConnected(true),
  foreground: () => services.lifecycle.setForeground(true),
  'the retry interval': () => jest.advanceTimersByTime(RETRY_INTERVAL_MS),
});

beforeEach(async () => {
  ({ services, session } = await createSyncedSession());
  addPurchaseVerifier(services.server);
});

async function runAndSettle<Result>(action: () => Result) {
  const result = action();
  await jest.advanceTimersByTimeAsync(0);
  return result;
}

function startRecovery() {
  return runAndSettle(() => startPurchaseRecovery(session, services));
}

async function startWithFailedSubmission({ isFinished = false } = {}) {
  services.billing.addTransaction('home', { isFinished });
  const restoreHandler = services.server.failRequests('POST /purchases', createNetworkError());
  const stopRecovery = await startRecovery();
  restoreHandler();
  return stopRecovery;
}

function getPlan() {
  return session.store.getState().entitlement?.plan;
}

function countSubmissions() {
  return services.server.getRequestBodies('POST /purchases').length;
}

describe('on launch', () => {
  it.each([false, true])('submits a store transaction with isFinished %s', async (isFinished) => {
    services.billing.addTransaction('pro', { isFinished });

    await startRecovery();

    expect(getPlan()).toBe('pro');
  });

  it('submits a pending purchase while the store is unreachable', async () => {
    addPendingPurchase(session.store, { store: 'app_store', transactionId: 'home-transaction' });
    services.billing.getTransactions.mockRejectedValue(new BillingError('responseCode 2'));

    await startRecovery();

    expect(getPlan()).toBe('home');
  });

  it('submits a transaction once when it is both pending and unfinished', async () => {
    const transactionId = services.billing.addTransaction('home');
    addPendingPurchase(session.store, { store: 'app_store', transactionId });

    await startRecovery();

    expect(countSubmissions()).toBe(1);
  });

  it('submits a transaction when an earlier one fails', async () => {
    const failingId = services.billing.addTransaction('home');
    services.billing.addTransaction('pro');
    const verifyPurchase = services.server.getHandler('POST /purchases');
    services.server.setHandler('POST /purchases', (body, config) => {
      if (body.transactionId === failingId) throw createNetworkError();
      return verifyPurchase(body, config);
    });

    await startRecovery();

    expect(getPlan()).toBe('pro');
  });
});

describe('after a failed submission', () => {
  it.each(RETRY_TRIGGERS)('resubmits on %s', async (_name, trigger) => {
    await startWithFailedSubmission();

    await runAndSettle(trigger);

    expect(getPlan()).toBe('home');
  });

  it.each(RETRY_TRIGGERS)('ignores %s once stopped', async (_name, trigger) => {
    const stopRecovery = await startWithFailedSubmission();
    stopRecovery();

    await runAndSettle(trigger);

    expect(countSubmissions()).toBe(1);
  });

  it('does not record a finished transaction as pending', async () => {
    await startWithFailedSubmission({ isFinished: true });

    expect(session.store.getState().pendingPurchases).toEqual([]);
  });
});

it.each(RETRY_TRIGGERS)(
  'does not resubmit a confirmed transaction on %s',
  async (_name, trigger) => {
    services.billing.addTransaction('home');
    await startRecovery();

    await runAndSettle(trigger);

    expect(countSubmissions()).toBe(1);
  },
);

it('submits a transaction from the update stream', async () => {
  await startRecovery();

  await runAndSettle(() => services.billing.approvePurchase('home'));

  expect(getPlan()).toBe('home');
});
