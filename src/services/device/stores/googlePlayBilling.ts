import {
  convertToPurchaseResult,
  convertToTransactions,
  isPending,
  selectMonthlyBasePlan,
  selectReplacement,
} from './googlePlayRules';
import { throwBillingError } from './nativeErrors';
import { PRODUCT_IDS } from './products';
import { openSubscriptionPage } from './subscriptionPage';
import type {
  EventSubscription,
  PlayBillingFlowOptions,
  PlayBillingModule,
  PlayPurchase,
  PlayPurchasesUpdate,
} from '../../../../modules/store-billing/types';
import type { PaidPlan } from '../../../domain/plans';
import {
  BillingError,
  type Billing,
  type PlanPrices,
  type PurchaseResult,
  type StoreTransaction,
} from '../../billing';

const RESPONSE_CODES = { ok: 0, userCanceled: 1, itemAlreadyOwned: 7 };

function queryPurchases(client: PlayBillingModule): Promise<PlayPurchase[]> {
  return client.queryPurchases().catch(throwBillingError);
}

async function getPlans(client: PlayBillingModule): Promise<PlanPrices> {
  const offers = await client.queryOffers(Object.values(PRODUCT_IDS)).catch(throwBillingError);
  return {
    home: selectMonthlyBasePlan(offers, 'home').price,
    pro: selectMonthlyBasePlan(offers, 'pro').price,
  };
}

/** Resolves when the payment sheet closes, or fails to open. */
async function runBillingFlow(
  client: PlayBillingModule,
  options: PlayBillingFlowOptions,
): Promise<PlayPurchasesUpdate> {
  let subscription: EventSubscription | undefined;
  const update = new Promise<PlayPurchasesUpdate>((resolve) => {
    subscription = client.addListener('onPurchasesUpdated', resolve);
  });
  try {
    const responseCode = await client.launchBillingFlow(options).catch(throwBillingError);
    return responseCode === RESPONSE_CODES.ok ? await update : { responseCode, purchases: [] };
  } finally {
    subscription?.remove();
  }
}

async function getPurchaseResult(
  client: PlayBillingModule,
  { responseCode, purchases }: PlayPurchasesUpdate,
): Promise<PurchaseResult> {
  switch (responseCode) {
    case RESPONSE_CODES.ok:
    case RESPONSE_CODES.itemAlreadyOwned:
      return convertToPurchaseResult(
        purchases.length > 0 ? purchases : await queryPurchases(client),
      );
    case RESPONSE_CODES.userCanceled:
      return { status: 'cancelled' };
    default:
      throw new BillingError(`The billing flow ended with responseCode ${responseCode}`);
  }
}

async function purchasePlan(
  client: PlayBillingModule,
  plan: PaidPlan,
  userId: string,
): Promise<PurchaseResult> {
  const productId = PRODUCT_IDS[plan];
  const ownedPurchases = await queryPurchases(client);
  // A pending purchase cannot be replaced, so another one would become a second subscription.
  if (ownedPurchases.some(isPending)) return { status: 'pending' };

  const offers = await client.queryOffers([productId]).catch(throwBillingError);
  const update = await runBillingFlow(client, {
    productId,
    offerToken: selectMonthlyBasePlan(offers, plan).offerToken,
    obfuscatedAccountId: userId,
    replacement: selectReplacement(ownedPurchases, plan),
  });
  return getPurchaseResult(client, update);
}

async function getTransactions(client: PlayBillingModule): Promise<StoreTransaction[]> {
  return convertToTransactions(await queryPurchases(client));
}

export function createGooglePlayBilling(client: PlayBillingModule): Billing {
  return {
    store: 'google_play',
    getPlans: () => getPlans(client),
    purchase: (planId, userId) => purchasePlan(client, planId, userId),
    restore: async () => ({ status: 'restored', transactions: await getTransactions(client) }),
    manage: (subscription) => openSubscriptionPage('google_play', subscription),
    getTransactions: () => getTransactions(client),
    // The server acknowledges each purchase after saving it.
    finishTransaction: async () => {},
    subscribe(listener) {
      const subscription = client.addListener('onPurchasesUpdated', ({ purchases }) =>
        convertToTransactions(purchases).forEach(({ id }) => listener(id)),
      );
      return () => subscription.remove();
    },
  };
}
