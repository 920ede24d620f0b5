import type { Entitlement, Plan, Store } from './types';

export type PaidPlan = Exclude<Plan, 'free'>;

export const PAID_PLANS: PaidPlan[] = ['home', 'pro'];

/** For display. The server enforces its own copy. */
export const PERIOD_LIMITS: Record<PaidPlan, number> = { home: 60, pro: 200 };

type SubscriptionStatus =
  'none' | 'renewing' | 'changing' | 'cancelled' | 'gracePeriod' | 'onHold' | 'inactive';

export type PurchaseKind = 'subscribe' | 'upgrade' | 'downgrade';

export function getSubscriptionStatus(entitlement: Entitlement): SubscriptionStatus {
  const { plan, nextPlan, store, hasPaymentProblem } = entitlement;
  if (hasPaymentProblem) return plan === 'free' ? 'onHold' : 'gracePeriod';
  if (plan === 'free') return store === null ? 'none' : 'inactive';
  if (nextPlan === 'free') return 'cancelled';
  return nextPlan === plan ? 'renewing' : 'changing';
}

export function isBilledByOtherStore({ store }: Entitlement, deviceStore: Store): boolean {
  return store !== null && store !== deviceStore;
}

export function isCurrentOrNextPlan(entitlement: Entitlement, plan: PaidPlan): boolean {
  return entitlement.plan === plan || entitlement.nextPlan === plan;
}

export function isUpgrade(currentPlan: PaidPlan, newPlan: PaidPlan): boolean {
  return PERIOD_LIMITS[newPlan] > PERIOD_LIMITS[currentPlan];
}

/**
 * A purchase replaces neither another store's subscription nor a suspended one, so the user would
 * pay for two.
 */
export function canChangePlan(entitlement: Entitlement, deviceStore: Store): boolean {
  const isSuspended =
    entitlement.hasPaymentProblem || getSubscriptionStatus(entitlement) === 'inactive';
  return !isSuspended && !isBilledByOtherStore(entitlement, deviceStore);
}

/** Returns null when `plan` cannot be bought from `deviceStore`. */
export function getPurchaseKind(
  entitlement: Entitlement,
  plan: PaidPlan,
  deviceStore: Store,
): PurchaseKind | null {
  if (!canChangePlan(entitlement, deviceStore) || isCurrentOrNextPlan(entitlement, plan)) {
    return null;
  }
  if (entitlement.plan === 'free') return 'subscribe';
  return isUpgrade(entitlement.plan, plan) ? 'upgrade' : 'downgrade';
}

/** The upgrade is suggested only to a subscriber who has no generation left. */
export function getSuggestedPlan({ plan, remainingCount }: Entitlement): PaidPlan {
  if (plan === 'free') return 'home';
  return remainingCount === 0 ? 'pro' : plan;
}
