import type { UserSession } from './userSession';
import { getApiErrorCode } from '../api/apiError';
import type { PurchaseRequest } from '../api/generated';
import { verifyPurchase } from '../api/purchases';
import type { Billing, StoreTransaction } from '../services/billing';
import { addPendingPurchase, removePendingPurchase } from '../store/pendingPurchases';
import { applyServerData } from '../store/serverData';

/** The server's final answers. Resubmitting the transaction would not change them. */
type VerificationResult = 'confirmed' | 'purchase_owned_by_other_account' | 'invalid_purchase';

async function requestVerification(
  { client, store }: UserSession,
  purchase: PurchaseRequest,
): Promise<VerificationResult> {
  try {
    const entitlement = await verifyPurchase(client, purchase);
    store.setState((state) => applyServerData(state, { entitlement }));
    return 'confirmed';
  } catch (error) {
    const code = getApiErrorCode(error);
    if (code === 'purchase_owned_by_other_account' || code === 'invalid_purchase') return code;
    throw error;
  }
}

/** On an `ApiError`, an unfinished transaction stays both on this phone and with the store. */
export async function submitTransaction(
  session: UserSession,
  billing: Billing,
  { id, isFinished }: StoreTransaction,
): Promise<VerificationResult> {
  const purchase = { store: billing.store, transactionId: id };
  if (!isFinished) {
    addPendingPurchase(session.store, purchase);
    await session.persistence.flush();
  }
  const result = await requestVerification(session, purchase);
  removePendingPurchase(session.store, id);
  await billing.finishTransaction(id);
  return result;
}

/** Returns the pending purchases, followed by the `storeTransactions` that are not among them. */
export function mergePendingTransactions(
  { store }: UserSession,
  storeTransactions: StoreTransaction[],
): StoreTransaction[] {
  const pendingIds = store.getState().pendingPurchases.map(({ transactionId }) => transactionId);
  return [
    ...pendingIds.map((id) => ({ id, isFinished: false })),
    ...storeTransactions.filter(({ id }) => !pendingIds.includes(id)),
  ];
}
