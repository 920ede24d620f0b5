import { throwBillingError } from './nativeErrors';
import { PRODUCT_IDS } from './products';
import { openSubscriptionPage } from './subscriptionPage';
import type { StoreKitModule } from '../../../../modules/store-billing/types';
import type { PaidPlan } from '../../../domain/plans';
import {
  BillingError,
  type Billing,
  type PlanPrices,
  type PurchaseResult,
  type RestoreResult,
  type StoreTransaction,
} from '../../billing';

async function getPlans(storeKit: StoreKitModule): Promise<PlanPrices> {
  const products = await storeKit.getProducts(Object.values(PRODUCT_IDS)).catch(throwBillingError);

  function getPrice(plan: PaidPlan): string {
    const product = products.find(({ id }) => id === PRODUCT_IDS[plan]);
    if (!product) throw new BillingError(`The App Store has no product ${PRODUCT_IDS[plan]}`);
    return product.displayPrice;
  }

  return { home: getPrice('home'), pro: getPrice('pro') };
}

/** Both products are in one subscription group, so StoreKit itself replaces a current plan. */
async function purchasePlan(
  storeKit: StoreKitModule,
  plan: PaidPlan,
  userId: string,
): Promise<PurchaseResult> {
  const result = await storeKit.purchase(PRODUCT_IDS[plan], userId).catch(throwBillingError);
  switch (result.status) {
    case 'success':
      return { status: 'purchased', transactionId: result.transactionId };
    case 'pending':
      return { status: 'pending' };
    case 'userCancelled':
      return { status: 'cancelled' };
    case 'unknown':
      throw new BillingError('StoreKit returned an unknown PurchaseResult case');
  }
}

async function getTransactions(storeKit: StoreKitModule): Promise<StoreTransaction[]> {
  const unfinishedIds = await storeKit.getUnfinishedTransactionIds();
  const currentIds = await storeKit.getCurrentTransactionIds();
  return [...new Set([...unfinishedIds, ...currentIds])].map((id) => ({
    id,
    isFinished: !unfinishedIds.includes(id),
  }));
}

async function restorePurchases(storeKit: StoreKitModule): Promise<RestoreResult> {
  const status = await storeKit.syncTransactions().catch(throwBillingError);
  if (status === 'userCancelled') return { status: 'cancelled' };
  return { status: 'restored', transactions: await getTransactions(storeKit) };
}

export function createAppStoreBilling(storeKit: StoreKitModule): Billing {
  return {
    store: 'app_store',
    getPlans: () => getPlans(storeKit),
    purchase: (planId, userId) => purchasePlan(storeKit, planId, userId),
    restore: () => restorePurchases(storeKit),
    manage: (subscription) => openSubscriptionPage('app_store', subscription),
    getTransactions: () => getTransactions(storeKit),
    finishTransaction: (transactionId) => storeKit.finishTransaction(transactionId),
    subscribe(listener) {
      const subscription = storeKit.addListener('onTransactionUpdated', ({ transactionId }) =>
        listener(transactionId),
      );
      return () => subscription.remove();
    },
  };
}
