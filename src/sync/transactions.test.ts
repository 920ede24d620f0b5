import { submitTransaction } from './transactions';
import { createNetworkError, createResponseError } from '../../test/fakes/httpServer';
import { addPurchaseVerifier } from '../../test/fakes/purchaseVerifier';
import { createSyncedSession, openTestSession } from '../../test/testSession';
import { ApiError } from '../api/apiError';

const TRANSACTION = { id: 'home-transaction', isFinished: false };
const PURCHASE = { store: 'app_store', transactionId: TRANSACTION.id };

it('persists the transaction before it sends the request', async () => {
  const { server, services, session } = await createSyncedSession();
  let storedPurchases;
  server.setHandler('POST /purchases', async () => {
    storedPurchases = (await openTestSession(services)).store.getState().pendingPurchases;
    return server.entitlement;
  });

  await submitTransaction(session, services.billing, TRANSACTION);

  expect(storedPurchases).toEqual([PURCHASE]);
});

it('finishes the transaction only after the server confirms it', async () => {
  const { server, services, session } = await createSyncedSession();
  addPurchaseVerifier(server);
  const deliverResponse = server.delayResponses('POST /purchases');

  const submission = submitTransaction(session, services.billing, TRANSACTION);
  await jest.advanceTimersByTimeAsync(0);
  expect(server.getRequestBodies('POST /purchases')).toEqual([PURCHASE]);
  expect(services.billing.finishTransaction).not.toHaveBeenCalled();

  deliverResponse();
  await submission;
  expect(services.billing.finishTransaction).toHaveBeenCalledWith(TRANSACTION.id);
});

it('replaces the pending purchase with the confirmed entitlement', async () => {
  const { server, services, session } = await createSyncedSession();
  addPurchaseVerifier(server);

  await submitTransaction(session, services.billing, TRANSACTION);

  expect(session.store.getState()).toMatchObject({
    entitlement: { plan: 'home' },
    pendingPurchases: [],
  });
});

it.each([
  [409, 'purchase_owned_by_other_account'],
  [400, 'invalid_purchase'],
] as const)('finishes and drops the transaction on %i %s', async (status, code) => {
  const { server, services, session } = await createSyncedSession();
  server.failRequests('POST /purchases', createResponseError(status, code));

  await submitTransaction(session, services.billing, TRANSACTION);

  expect(session.store.getState().pendingPurchases).toEqual([]);
  expect(services.billing.finishTransaction).toHaveBeenCalledWith(TRANSACTION.id);
});

it.each([
  createNetworkError(),
  createResponseError(400, 'invalid_request'),
  createResponseError(401, 'unauthorized'),
  createResponseError(409, 'purchase_pending'),
  createResponseError(429, 'rate_limited'),
  createResponseError(500, 'internal_error'),
  createResponseError(503, 'store_unavailable'),
  createResponseError(503, 'store_not_configured'),
])('keeps the transaction on $message', async (error) => {
  const { server, services, session } = await createSyncedSession();
  server.failRequests('POST /purchases', error);

  await expect(submitTransaction(session, services.billing, TRANSACTION)).rejects.toThrow(ApiError);

  expect(session.store.getState().pendingPurchases).toEqual([PURCHASE]);
  expect(services.billing.finishTransaction).not.toHaveBeenCalled();
});
