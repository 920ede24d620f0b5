import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { GradientView } from '../../components/GradientView';
import { Illustration } from '../../components/Illustration';
import { formatSubscriptionStatus } from '../../components/plans/formatSubscriptionStatus';
import { getSubscriptionStatus } from '../../domain/plans';
import type { Entitlement } from '../../domain/types';
import { useEntitlement } from '../../session/useUserState';
import { dishIllustrations } from '../../theme/illustrations';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';

function getHeadline(entitlement: Entitlement, t: TFunction): { badge: string; title: string } {
  const { remainingCount, periodLimit } = entitlement;
  const plan = t(`plans.names.${entitlement.plan}`);
  const badge = t('plans.summary.badge', { plan, remainingCount });
  if (entitlement.plan === 'free') return { badge, title: t('plans.summary.freeTitle') };
  if (remainingCount === 0)
    return { badge, title: t('plans.summary.exhaustedTitle', { periodLimit }) };
  return {
    badge: t('plans.planBadge', { plan }),
    title: t('plans.roundsLeft', { remainingCount, periodLimit }),
  };
}

function getMessage(entitlement: Entitlement, isCompact: boolean, t: TFunction): string {
  if (getSubscriptionStatus(entitlement) !== 'none') return formatSubscriptionStatus(entitlement);
  const { remainingCount, periodLimit } = entitlement;
  const key = remainingCount === 0 ? 'freeExhausted' : 'freeRemaining';
  const usage = t(`plans.summary.${key}`, { remainingCount, periodLimit });
  return isCompact ? usage : `${usage} ${t('plans.summary.roundExplanation')}`;
}

export function PlanSummary({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const entitlement = useEntitlement();
  const { badge, title } = getHeadline(entitlement, t);
  return (
    <GradientView gradient="surprise" style={[styles.card, isCompact && styles.compactCard]}>
      <Badge label={badge} />
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText role="heading" variant={isCompact ? 'heading' : 'subtitle'}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {getMessage(entitlement, isCompact, t)}
          </AppText>
        </View>
        {!isCompact && (
          <Illustration source={dishIllustrations.noodles} size={108} style={styles.illustration} />
        )}
      </View>
    </GradientView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: 18,
    borderRadius: radii.card,
    // In the dark scheme, the gradient starts at the background's colour.
    borderWidth: 1,
    borderColor: colors.statusCard,
  },
  compactCard: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xs },
  illustration: { marginTop: -spacing.gutter, marginRight: -spacing.xs },
}));
