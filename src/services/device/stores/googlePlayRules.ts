/** Selects offers and replacements, and converts Google Play's results. No I/O. */
import { PRODUCT_IDS } from './products';
import type {
  PlayOffer,
  PlayPurchase,
  PlayReplacement,
} from '../../../../modules/store-billing/types';
import { isUpgrade, PAID_PLANS, type PaidPlan } from '../../../domain/plans';
import { BillingError, type PurchaseResult, type StoreTransaction } from '../../billing';

const PURCHASE_STATES = { purchased: 1, pending: 2 };
// From SubscriptionProductReplacementParams. In SubscriptionUpdateParams, 5 charges the full price.
const REPLACEMENT_MODES = { chargeProratedPrice: 2, deferred: 5 };
const MONTHLY_BILLING_PERIOD = 'P1M';

interface BasePlan {
  offerToken: string;
  price: string;
}

function isPaid({ purchaseState }: PlayPurchase): boolean {
  return purchaseState === PURCHASE_STATES.purchased;
}

export function isPending({ purchaseState }: PlayPurchase): boolean {
  return purchaseState === PURCHASE_STATES.pending;
}

/** Ignores trials and discounts, because Plans does not state their terms. */
export function selectMonthlyBasePlan(offers: PlayOffer[], plan: PaidPlan): BasePlan {
  for (const { productId, offerId, offerToken, pricingPhases } of offers) {
    const [phase] = pricingPhases;
    const isBasePlan = productId === PRODUCT_IDS[plan] && offerId === null;
    if (isBasePlan && phase?.billingPeriod === MONTHLY_BILLING_PERIOD) {
      return { offerToken, price: phase.formattedPrice };
    }
  }
  throw new BillingError(`Google Play has no monthly base plan for ${PRODUCT_IDS[plan]}`);
}

/** Without a replacement, Google Play would bill both plans. */
export function selectReplacement(
  purchases: PlayPurchase[],
  newPlan: PaidPlan,
): PlayReplacement | null {
  for (const { purchaseToken, productIds } of purchases.filter(isPaid)) {
    const oldPlan = PAID_PLANS.find((plan) => productIds.includes(PRODUCT_IDS[plan]));
    if (!oldPlan || oldPlan === newPlan) continue;
    const mode = isUpgrade(oldPlan, newPlan) ? 'chargeProratedPrice' : 'deferred';
    return {
      oldPurchaseToken: purchaseToken,
      oldProductId: PRODUCT_IDS[oldPlan],
      replacementMode: REPLACEMENT_MODES[mode],
    };
  }
  return null;
}

export function convertToTransactions(purchases: PlayPurchase[]): StoreTransaction[] {
  return purchases.filter(isPaid).map(({ purchaseToken, isAcknowledged }) => ({
    id: purchaseToken,
    isFinished: isAcknowledged,
  }));
}

/** Does not match by product: the purchase of a deferred downgrade still names the old one. */
export function convertToPurchaseResult(purchases: PlayPurchase[]): PurchaseResult {
  if (purchases.some(isPending)) return { status: 'pending' };
  const purchase = purchases.find(isPaid);
  if (!purchase) throw new BillingError('Google Play returned no paid or pending purchase');
  return { status: 'purchased', transactionId: purchase.purchaseToken };
}
