import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { formatPeriodEnd } from '../../components/plans/formatSubscriptionStatus';
import { playHaptic } from '../../components/playHaptic';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { hideToast } from '../../components/toast/toast';
import type { PaidPlan } from '../../domain/plans';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEntitlement } from '../../session/useUserState';
import { sceneIllustrations } from '../../theme/illustrations';

interface Props {
  plan: PaidPlan;
  closeLabel: string;
  onClose: () => void;
}

export function PurchaseSuccessView({ plan, closeLabel, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const entitlement = useEntitlement();
  const timing = entitlement.plan === plan ? 'started' : 'scheduled';
  const textValues = {
    plan: t(`plans.names.${plan}`),
    currentPlan: t(`plans.names.${entitlement.plan}`),
    remainingCount: entitlement.remainingCount,
    date: formatPeriodEnd(entitlement),
  };
  const title = t(`plans.success.${timing}Title`, textValues);

  useAnnouncement(title);
  useEffect(() => {
    // An automatic retry can succeed while the first attempt's error is still showing.
    hideToast();
    playHaptic();
  }, []);

  return (
    <Screen footer={<Button label={closeLabel} onPress={onClose} />}>
      <ScreenHeader dismissal="close" />
      <ScreenScrollView>
        <EmptyState
          illustration={sceneIllustrations.party}
          accents={[sceneIllustrations.tomato, sceneIllustrations.lemon]}
          title={title}
          message={t(`plans.success.${timing}Message`, textValues)}
        />
      </ScreenScrollView>
    </Screen>
  );
}
