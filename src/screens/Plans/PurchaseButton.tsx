import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlansData } from './usePlansData';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { formatPeriodEnd } from '../../components/plans/formatSubscriptionStatus';
import type { PaidPlan, PurchaseAction } from '../../domain/plans';
import { useEntitlement } from '../../session/useUserState';

interface Props {
  plan: PaidPlan;
  action: PurchaseAction;
  data: PlansData;
  onPress: () => void;
}

/** Repeats the price and the renewal, which the stores require to be visible without scrolling. */
export function PurchaseButton({ plan, action, data, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const date = formatPeriodEnd(useEntitlement());
  const { priceState, retryLoad } = data;

  if (priceState.status !== 'ready') {
    const isLoading = priceState.status === 'loading';
    const label = t(isLoading ? 'plans.progress.loading' : 'common.retry');
    return (
      <Button
        variant="tinted"
        icon="refresh"
        label={label}
        isLoading={isLoading}
        onPress={retryLoad}
      />
    );
  }
  return (
    <>
      <AppText variant="caption" isCentered maxFontSizeMultiplier={1.5}>
        {t(`plans.purchase.${action}.terms`, { price: priceState.prices[plan], date })}
      </AppText>
      <Button
        label={t(`plans.purchase.${action}.label`, { plan: t(`plans.names.${plan}`) })}
        onPress={onPress}
      />
    </>
  );
}
