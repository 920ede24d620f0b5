import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { PriceState } from './usePlansData';
import type { PurchaseFlow } from './usePurchaseFlow';
import type { Notice } from '../../components/Notice';
import { isBilledByOtherStore } from '../../domain/plans';
import { useServices } from '../../session/contexts';
import { useEntitlement } from '../../session/useUserState';

const NOTICES = {
  unconfirmed: { icon: 'shield-checkmark-outline', tone: 'info' },
  pending: { icon: 'hourglass-outline', tone: 'info' },
  unchanged: { icon: 'time-outline', tone: 'warning' },
  otherAccount: { icon: 'person-circle-outline', tone: 'warning' },
  paymentProblem: { icon: 'card-outline', tone: 'error' },
  otherStore: { icon: 'storefront-outline', tone: 'info' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  storeUnavailable: { icon: 'storefront-outline', tone: 'warning' },
} as const;

/** The most urgent thing to tell the user, if any. */
export function usePlansNotice(
  flow: PurchaseFlow,
  { status }: PriceState,
): ComponentProps<typeof Notice> | null {
  const { t } = useTranslation();
  const { billing } = useServices();
  const entitlement = useEntitlement();

  function selectNoticeName(): keyof typeof NOTICES | null {
    if (flow.hasUnconfirmedPayment) return 'unconfirmed';
    if (flow.outcome) return flow.outcome;
    if (entitlement.hasPaymentProblem) return 'paymentProblem';
    if (isBilledByOtherStore(entitlement, billing.store)) return 'otherStore';
    return status === 'offline' || status === 'storeUnavailable' ? status : null;
  }

  const name = selectNoticeName();
  const store = t(`plans.stores.${entitlement.store ?? billing.store}`);
  return name && { ...NOTICES[name], message: t(`plans.notices.${name}`, { store }) };
}
