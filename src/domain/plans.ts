import type { Entitlement, Plan, Store } from './types';

export type PaidPlan = Exclude<Plan, 'free'>;

export const PAID_PLANS: PaidPlan[] = ['home', 'pro'];

/** For display. The server enforces its own copy. */
export const PERIOD_LIMITS: Record<PaidPlan, number> = { home: 60, pro: 200 };

type SubscriptionStatus =
  'none' | 'renewing' | 'changing' | 'cancelled' | 'gracePeriod' | 'onHold' | 'inactive';

export type PurchaseAction = 'subscribe' | 'upgrade' | 'downgrade';
/** Completed on the store's own subscription page. */
type ManageAction = 'fixPayment' | 'resume' | 'managePlan';
type PlanAction = PurchaseAction | ManageAction | 'current' | 'scheduled';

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

/** What selecting `plan` offers on a phone whose store is `deviceStore`. */
export function getPlanAction(
  entitlement: Entitlement,
  plan: PaidPlan,
  deviceStore: Store,
): PlanAction {
  const status = getSubscriptionStatus(entitlement);
  // A purchase replaces neither a suspended subscription nor another store's, so both would bill.
  if (entitlement.hasPaymentProblem) return 'fixPayment';
  if (isBilledByOtherStore(entitlement, deviceStore)) return 'managePlan';
  if (status === 'inactive') return 'resume';

  if (entitlement.plan === 'free') return 'subscribe';
  if (plan === entitlement.plan) return status === 'cancelled' ? 'resume' : 'current';
  if (plan === entitlement.nextPlan) return 'scheduled';
  return isUpgrade(entitlement.plan, plan) ? 'upgrade' : 'downgrade';
}

export function isPurchaseAction(action: PlanAction): action is PurchaseAction {
  return action === 'subscribe' || action === 'upgrade' || action === 'downgrade';
}

/** The upgrade is suggested only to a subscriber who has no generation left. */
export function getSuggestedPlan({ plan, remainingCount }: Entitlement): PaidPlan {
  if (plan === 'free') return 'home';
  return remainingCount === 0 ? 'pro' : plan;
}
