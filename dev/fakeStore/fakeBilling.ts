import AsyncStorage from '@react-native-async-storage/async-storage';

import { requestPurchaseChoice } from './purchaseDialog';
import { PRICE_MODE_KEY, TRANSACTION_KEY } from './storageKeys';
import { showToast } from '../../src/components/toast/toast';
import type { PaidPlan } from '../../src/domain/plans';
import {
  BillingError,
  type Billing,
  type PlanPrices,
  type PurchaseResult,
  type StoreTransaction,
} from '../../src/services/billing';
import { PRODUCT_IDS } from '../../src/services/device/stores/products';

const PRICES: PlanPrices = { home: 'R59,99', pro: 'R149,99' };
const SLOW_PRICE_DELAY_MS = 20_000;
export const APPROVAL_DELAY_MS = 10_000;

const listeners = new Set<(transactionId: string) => void>();

async function getPlans(): Promise<PlanPrices> {
  const mode = await AsyncStorage.getItem(PRICE_MODE_KEY);
  if (mode === 'unavailable') throw new BillingError(`${PRICE_MODE_KEY} is unavailable`);
  if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_PRICE_DELAY_MS));
  return PRICES;
}

async function getTransactions(): Promise<StoreTransaction[]> {
  const json = await AsyncStorage.getItem(TRANSACTION_KEY);
  return json ? [JSON.parse(json)] : [];
}

function saveTransaction(transaction: StoreTransaction): Promise<void> {
  return AsyncStorage.setItem(TRANSACTION_KEY, JSON.stringify(transaction));
}

async function finishTransaction(id: string): Promise<void> {
  const [transaction] = await getTransactions();
  if (transaction?.id === id) await saveTransaction({ id, isFinished: true });
}

/** Returns an id that server/dev/fake_purchase_verifier.py accepts. */
async function createTransaction(plan: PaidPlan, userId: string): Promise<string> {
  const id = `fake.${plan}.${userId}.${Date.now()}`;
  await saveTransaction({ id, isFinished: false });
  return id;
}

async function approvePurchase(plan: PaidPlan, userId: string): Promise<void> {
  const transactionId = await createTransaction(plan, userId);
  listeners.forEach((listener) => listener(transactionId));
}

async function purchasePlan(plan: PaidPlan, userId: string): Promise<PurchaseResult> {
  switch (await requestPurchaseChoice(`${PRODUCT_IDS[plan]} for ${PRICES[plan]}`)) {
    case 'success':
      return { status: 'purchased', transactionId: await createTransaction(plan, userId) };
    case 'pending':
      setTimeout(() => approvePurchase(plan, userId), APPROVAL_DELAY_MS);
      return { status: 'pending' };
    case 'cancel':
      return { status: 'cancelled' };
    case 'failure':
      throw new BillingError('The fake store declined the payment');
  }
}

export const fakeBilling: Billing = {
  // The store of the subscriber test logins.
  store: 'app_store',
  getPlans,
  purchase: purchasePlan,
  restore: async () => ({ status: 'restored', transactions: await getTransactions() }),
  manage: async () =>
    showToast({ tone: 'info', message: 'A real store opens its subscription page here.' }),
  getTransactions,
  finishTransaction,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
