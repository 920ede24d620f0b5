import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PriceState } from './usePlansData';
import { AppText } from '../../components/AppText';
import { Spinner } from '../../components/Spinner';
import type { PaidPlan } from '../../domain/plans';

interface Props {
  plan: PaidPlan;
  priceState: PriceState;
}

export function PlanPrice({ plan, priceState }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (priceState.status === 'loading') return <Spinner />;
  if (priceState.status !== 'ready') return null;
  return (
    <View style={styles.price}>
      <AppText variant="heading">{priceState.prices[plan]}</AppText>
      <AppText variant="caption" color="textSecondary">
        {t('plans.card.period')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'flex-end', marginLeft: 'auto' },
});
