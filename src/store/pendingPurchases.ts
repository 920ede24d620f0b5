import type { UserState } from './userState';
import type { UserStore } from './userStore';
import type { PurchaseRequest } from '../api/generated';

function getOtherPurchases(store: UserStore, transactionId: string): PurchaseRequest[] {
  const { pendingPurchases } = store.getState();
  return pendingPurchases.filter((purchase) => purchase.transactionId !== transactionId);
}

export function hasPendingPurchases(state: UserState): boolean {
  return state.pendingPurchases.length > 0;
}

export function addPendingPurchase(store: UserStore, purchase: PurchaseRequest): void {
  const otherPurchases = getOtherPurchases(store, purchase.transactionId);
  store.setState({ pendingPurchases: [...otherPurchases, purchase] });
}

export function removePendingPurchase(store: UserStore, transactionId: string): void {
  store.setState({ pendingPurchases: getOtherPurchases(store, transactionId) });
}
