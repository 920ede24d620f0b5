import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlanPrice } from './PlanPrice';
import type { PriceState } from './usePlansData';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { CheckMark } from '../../components/CheckMark';
import { Touchable } from '../../components/Touchable';
import { isCurrentOrNextPlan, PERIOD_LIMITS, type PaidPlan } from '../../domain/plans';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useEntitlement } from '../../session/useUserState';
import { radii, shadows, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';

interface Props {
  plan: PaidPlan;
  priceState: PriceState;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (plan: PaidPlan) => void;
}

export function PlanCard({
  plan,
  priceState,
  isSelected,
  isDisabled,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactHeight();
  const entitlement = useEntitlement();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(plan)}
      style={[styles.card, isCompact && styles.compactCard, isSelected && styles.selectedCard]}
    >
      <CheckMark isChecked={isSelected} />
      <View style={styles.content}>
        <View>
          <View style={styles.name}>
            <AppText variant="heading">{t(`plans.names.${plan}`)}</AppText>
            {isCurrentOrNextPlan(entitlement, plan) && (
              <Badge
                label={t(entitlement.plan === plan ? 'plans.card.current' : 'plans.card.next')}
                style={styles.badge}
              />
            )}
          </View>
          <AppText variant={isCompact ? 'captionBold' : 'bodyBold'}>
            {t('plans.card.rounds', { periodLimit: PERIOD_LIMITS[plan] })}
          </AppText>
          {!isCompact && (
            <AppText variant="caption" color="textSecondary">
              {t(`plans.card.dailyRounds.${plan}`)}
            </AppText>
          )}
        </View>
        <PlanPrice plan={plan} priceState={priceState} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  compactCard: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  selectedCard: { borderColor: colors.brand },
  // A long price, or large text, moves the price below the description.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  name: { flexDirection: 'row', gap: 6 },
  badge: { alignSelf: 'center', paddingHorizontal: 6, paddingVertical: 2 },
}));
