import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { PlanCard } from './PlanCard';
import { PlanSummary } from './PlanSummary';
import { PrimaryAction } from './PrimaryAction';
import { SecondaryActions } from './SecondaryActions';
import { usePlansData } from './usePlansData';
import { usePlansNotice } from './usePlansNotice';
import type { PurchaseFlow } from './usePurchaseFlow';
import { AnnouncedNotice } from '../../components/AnnouncedNotice';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { getSuggestedPlan, PAID_PLANS, type PaidPlan } from '../../domain/plans';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useEntitlement } from '../../session/useUserState';
import { spacing } from '../../theme/metrics';

interface Props {
  header: ReactNode;
  flow: PurchaseFlow;
}

export function PlanSelectionView({ header, flow }: Props): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactHeight();
  const entitlement = useEntitlement();
  const data = usePlansData();
  const notice = usePlansNotice(flow, data.priceState);
  const noticeMessage = notice?.message;
  const scrollView = useRef<ScrollView>(null);
  const [pressedPlan, setPressedPlan] = useState<PaidPlan | null>(null);
  const selectedPlan = pressedPlan ?? getSuggestedPlan(entitlement);

  useEffect(() => {
    if (noticeMessage) scrollView.current?.scrollTo({ y: 0 });
  }, [noticeMessage]);

  return (
    <Screen
      footer={
        <>
          <PrimaryAction plan={selectedPlan} data={data} flow={flow} />
          {!isCompact && <SecondaryActions flow={flow} />}
        </>
      }
    >
      {header}
      <ScreenScrollView ref={scrollView}>
        {notice && <AnnouncedNotice {...notice} />}
        <PlanSummary isCompact={isCompact || notice !== null} />
        <View role="radiogroup" style={styles.cards}>
          {PAID_PLANS.map((plan) => (
            <PlanCard
              key={plan}
              plan={plan}
              priceState={data.priceState}
              isSelected={plan === selectedPlan}
              isDisabled={flow.step !== null}
              onSelect={setPressedPlan}
            />
          ))}
        </View>
        <View>
          <AppText variant="caption" color="textSecondary" style={styles.terms}>
            {t('plans.terms')}
          </AppText>
          {isCompact && <SecondaryActions flow={flow} />}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  terms: { paddingHorizontal: spacing.xs },
});
