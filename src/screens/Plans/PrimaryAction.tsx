import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PurchaseButton } from './PurchaseButton';
import type { PlansData } from './usePlansData';
import type { PurchaseFlow } from './usePurchaseFlow';
import { Button } from '../../components/Button';
import { formatPeriodEnd } from '../../components/plans/formatSubscriptionStatus';
import { useManagePlan } from '../../components/plans/useManagePlan';
import { getPlanAction, isPurchaseAction, type PaidPlan } from '../../domain/plans';
import { useServices } from '../../session/contexts';
import { useEntitlement } from '../../session/useUserState';

interface Props {
  plan: PaidPlan;
  data: PlansData;
  flow: PurchaseFlow;
}

export function PrimaryAction({ plan, data, flow }: Props): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const entitlement = useEntitlement();
  const managePlan = useManagePlan();
  const action = getPlanAction(entitlement, plan, billing.store);

  if (flow.step || flow.hasUnconfirmedPayment) {
    const label = t(flow.step ? `plans.progress.${flow.step}` : 'plans.actions.confirmPayment');
    return <Button label={label} isLoading={flow.step !== null} onPress={flow.confirmPayment} />;
  }
  if (isPurchaseAction(action)) {
    return (
      <PurchaseButton
        plan={plan}
        action={action}
        data={data}
        onPress={() => flow.purchasePlan(plan)}
      />
    );
  }
  const isOwned = action === 'current' || action === 'scheduled';
  return (
    <Button
      label={t(`plans.actions.${action}`, {
        plan: t(`plans.names.${plan}`),
        date: formatPeriodEnd(entitlement),
      })}
      trailingIcon={isOwned ? undefined : 'open-outline'}
      isDisabled={isOwned}
      onPress={managePlan}
    />
  );
}
