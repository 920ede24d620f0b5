import { Emitter } from './emitter';
import type { PaidPlan } from '../../src/domain/plans';
import type { Store } from '../../src/domain/types';
import {
  BillingError,
  type Billing,
  type ManagedSubscription,
  type PurchaseResult,
  type RestoreResult,
  type StoreTransaction,
} from '../../src/services/billing';

/** A store account. Like a real one, it keeps its transactions across app restarts. */
export class FakeBilling extends Emitter<string> implements Billing {
  readonly store: Store = 'app_store';
  purchaseOutcome: PurchaseResult['status'] | 'failed' = 'purchased';
  private transactions: StoreTransaction[] = [];

  readonly getPlans = jest.fn(async () => ({ home: 'R59,99', pro: 'R149,99' }));

  readonly purchase = jest.fn(async (plan: PaidPlan, _userId: string): Promise<PurchaseResult> => {
    const status = this.purchaseOutcome;
    if (status === 'failed') throw new BillingError('purchaseOutcome is failed');
    if (status !== 'purchased') return { status };
    return { status, transactionId: this.addTransaction(plan) };
  });

  readonly restore = jest.fn(async (): Promise<RestoreResult> => ({
    status: 'restored',
    transactions: this.transactions,
  }));

  readonly manage = jest.fn(async (_subscription?: ManagedSubscription) => {});

  readonly getTransactions = jest.fn(async () => this.transactions);

  readonly finishTransaction = jest.fn(async (id: string) => {
    this.transactions = this.transactions.map((transaction) =>
      transaction.id === id ? { id, isFinished: true } : transaction,
    );
  });

  /** Records a payment without notifying the app, and returns its transaction id. */
  addTransaction(plan: PaidPlan, { isFinished = false } = {}) {
    const id = `${plan}-transaction`;
    this.transactions = [...this.transactions, { id, isFinished }];
    return id;
  }

  approvePurchase(plan: PaidPlan) {
    this.emit(this.addTransaction(plan));
  }
}
