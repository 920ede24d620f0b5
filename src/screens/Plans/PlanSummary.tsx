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
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useEntitlement } from '../../session/useUserState';
import { dishIllustrations } from '../../theme/illustrations';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';

function getTitle({ plan, remainingCount, periodLimit }: Entitlement, t: TFunction): string {
  if (plan === 'free') return t('plans.summary.freeTitle');
  if (remainingCount === 0) return t('plans.summary.exhaustedTitle', { periodLimit });
  return t('plans.roundsLeft', { remainingCount, periodLimit });
}

function getMessage(entitlement: Entitlement, t: TFunction): string {
  if (getSubscriptionStatus(entitlement) !== 'none') return formatSubscriptionStatus(entitlement);
  const { remainingCount, periodLimit } = entitlement;
  const key = remainingCount === 0 ? 'freeExhausted' : 'freeRemaining';
  return t(`plans.summary.${key}`, { remainingCount, periodLimit });
}

export function PlanSummary(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactHeight();
  const entitlement = useEntitlement();
  const { plan, remainingCount } = entitlement;
  return (
    <GradientView gradient="surprise" style={[styles.card, isCompact && styles.compactCard]}>
      <Badge label={t('plans.summary.badge', { plan: t(`plans.names.${plan}`), remainingCount })} />
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText role="heading" variant={isCompact ? 'heading' : 'subtitle'}>
            {getTitle(entitlement, t)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {getMessage(entitlement, t)}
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
