import { getSubscriptionStatus } from '../../domain/plans';
import type { Entitlement } from '../../domain/types';
import { formatDayAndMonth } from '../../i18n/formatDate';
import { i18n } from '../../i18n/i18n';

/** Never wraps between the day and the month. Empty on the free plan, which has no period. */
export function formatPeriodEnd({ periodEnd }: Entitlement): string {
  return periodEnd ? formatDayAndMonth(periodEnd).replace(' ', '\u00A0') : '';
}

/** What happens to the plan next, such as "Resets on 3 February". */
export function formatSubscriptionStatus(entitlement: Entitlement): string {
  return i18n.t(`plans.status.${getSubscriptionStatus(entitlement)}`, {
    date: formatPeriodEnd(entitlement),
    nextPlan: i18n.t(`plans.names.${entitlement.nextPlan}`),
  });
}
