import type { PaidPlan } from '../domain/plans';
import type { Entitlement, Store } from '../domain/types';

/** Each plan's monthly price, formatted by the store. */
export type PlanPrices = Record<PaidPlan, string>;

export type PurchaseResult =
  | { status: 'purchased'; transactionId: string }
  // Ask to Buy or a slow payment method. The transaction arrives later, through `subscribe`.
  | { status: 'pending' }
  | { status: 'cancelled' };

export type RestoreResult =
  { status: 'restored'; transactions: StoreTransaction[] } | { status: 'cancelled' };

export interface StoreTransaction {
  /** StoreKit's transaction id, or Google Play's purchase token. */
  id: string;
  isFinished: boolean;
}

export type ManagedSubscription = Pick<Entitlement, 'plan' | 'store'>;

export class BillingError extends Error {
  override readonly name = 'BillingError';
}

/** Rethrows a caught error of any other type. */
export function assertBillingError(error: unknown): void {
  if (!(error instanceof BillingError)) throw error;
}

/** This phone's app store. The methods that ask the store reject with a `BillingError`. */
export interface Billing {
  readonly store: Store;
  getPlans(): Promise<PlanPrices>;
  /** Shows the payment sheet. The purchase carries `userId`, and replaces a current plan. */
  purchase(planId: PaidPlan, userId: string): Promise<PurchaseResult>;
  /** Can ask for the store password, so it must follow a tap. */
  restore(): Promise<RestoreResult>;
  /** Opens the store page of `subscription`, or the subscription list of this phone's store. */
  manage(subscription?: ManagedSubscription): Promise<void>;
  /** Returns the paid transactions that are unfinished or current, without a prompt. */
  getTransactions(): Promise<StoreTransaction[]>;
  /** Stops the store from delivering the transaction again. Never rejects. */
  finishTransaction(transactionId: string): Promise<void>;
  /** Reports payments that complete outside `purchase`. Returns a function that unsubscribes. */
  subscribe(listener: (transactionId: string) => void): () => void;
}
