import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SegmentedBar } from '../../components/SegmentedBar';
import { Touchable } from '../../components/Touchable';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useEntitlement } from '../../session/useUserState';
import { palettes } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles, SchemeContext } from '../../theme/useColors';

/** The banner does not scroll, so its text must leave room for the list. */
const MAX_FONT_SCALE = 1.3;

export function QuotaBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { plan, remainingCount, periodLimit } = useEntitlement();
  const planKind = plan === 'free' ? 'free' : 'paid';
  const textLength = useIsCompactHeight() ? 'short' : 'long';
  return (
    <View style={styles.banner}>
      <SchemeContext value="dark">
        <View accessible style={styles.status}>
          <View style={styles.text}>
            <AppText variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t('kitchen.quota.remaining', { count: remainingCount })}
            </AppText>
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t(`kitchen.quota.${planKind}.${textLength}`, { limit: periodLimit })}
            </AppText>
          </View>
          <SegmentedBar filledCount={remainingCount} totalCount={periodLimit} />
        </View>
        <Touchable onPress={() => navigation.navigate('Plans')} style={styles.plansButton}>
          <AppText variant="captionBold" color="brandText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('kitchen.quota.plans')}
          </AppText>
        </Touchable>
      </SchemeContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    padding: 10,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.statusCard,
  },
  status: { flex: 1, gap: 6, paddingBottom: 2 },
  text: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  plansButton: {
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.round,
    backgroundColor: palettes.dark.brandTint,
  },
}));
