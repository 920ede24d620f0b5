import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useEntitlement } from '../../session/useUserState';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { GradientView } from '../GradientView';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { formatSubscriptionStatus } from './formatSubscriptionStatus';

/** The plan and its remaining count. Opens Plans. */
export function PlanStatusCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const { plan, remainingCount, periodLimit } = entitlement;
  return (
    <Touchable onPress={() => navigation.navigate('Plans')}>
      <GradientView gradient="brand" style={styles.card}>
        <View style={styles.text}>
          <Badge label={t('plans.planBadge', { plan: t(`plans.names.${plan}`) })} />
          <AppText variant="heading" style={styles.count}>
            {t('plans.roundsLeft', { remainingCount, periodLimit })}
          </AppText>
          <AppText variant="caption">{formatSubscriptionStatus(entitlement)}</AppText>
        </View>
        <Icon name="chevron-forward" />
      </GradientView>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 18,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
  count: { marginTop: spacing.sm },
});
