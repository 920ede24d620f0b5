import { mergePendingTransactions, submitTransaction } from './transactions';
import type { UserSession } from './userSession';
import { getApiErrorCode } from '../api/apiError';
import { assertBillingError, type Billing, type StoreTransaction } from '../services/billing';
import type { Services } from '../services/services';
import { hasPendingPurchases } from '../store/pendingPurchases';
import { serializeCalls } from '../store/serializeCalls';
import type { UserStore } from '../store/userStore';

export const RETRY_INTERVAL_MS = 30_000;

/** An unreachable store must not hold back the purchases that are saved on this phone. */
async function tryGetTransactions(billing: Billing): Promise<StoreTransaction[]> {
  try {
    return await billing.getTransactions();
  } catch (error) {
    assertBillingError(error);
    return [];
  }
}

/** Calls `retry` periodically while a purchase is pending. Returns a function that stops it. */
function startRetryTimer(store: UserStore, retry: () => void): () => void {
  let timer: ReturnType<typeof setInterval> | undefined;
  const unsubscribe = store.subscribe((state, previousState) => {
    if (state.pendingPurchases === previousState.pendingPurchases) return;
    clearInterval(timer);
    if (hasPendingPurchases(state)) timer = setInterval(retry, RETRY_INTERVAL_MS);
  });
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}

/**
 * Submits the pending purchases and the store's own transactions on launch, foreground and
 * reconnect, and each store update as it arrives. Returns a function that stops it.
 */
export function startPurchaseRecovery(
  session: UserSession,
  { billing, lifecycle, network }: Pick<Services, 'billing' | 'lifecycle' | 'network'>,
): () => void {
  // The store lists a current subscription every time, and each submission uses its API quota.
  const submittedIds = new Set<string>();

  async function trySubmitTransaction(transaction: StoreTransaction): Promise<void> {
    if (transaction.isFinished && submittedIds.has(transaction.id)) return;
    await submitTransaction(session, billing, transaction).then(
      () => submittedIds.add(transaction.id),
      getApiErrorCode,
    );
  }

  const recoverPurchases = serializeCalls(async () => {
    const transactions = mergePendingTransactions(session, await tryGetTransactions(billing));
    await Promise.all(transactions.map(trySubmitTransaction));
  });

  const stopFunctions = [
    billing.subscribe((id) => trySubmitTransaction({ id, isFinished: false })),
    lifecycle.subscribe((isForeground) => isForeground && recoverPurchases()),
    network.subscribe((isConnected) => isConnected && recoverPurchases()),
    startRetryTimer(session.store, recoverPurchases),
  ];
  void recoverPurchases();
  return () => stopFunctions.forEach((stop) => stop());
}
