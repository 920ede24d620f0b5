import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmailForm } from './EmailForm';
import { WelcomeIntro } from './WelcomeIntro';
import { WelcomeScene } from './WelcomeScene';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { GradientView } from '../../components/GradientView';
import { LegalLinks } from '../../components/LegalLinks';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { spacing } from '../../theme/metrics';

const HERO_RADIUS = 32;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactHeight();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isIntroVisible = !isCompact || !isKeyboardVisible;
  return (
    <Screen
      topEdgeScheme="light"
      footer={
        <>
          <EmailForm />
          {!isKeyboardVisible && (
            <View style={styles.legalRow}>
              <AppText variant="caption" color="textSecondary">
                {t('auth.welcome.noPassword')}
              </AppText>
              <LegalLinks />
            </View>
          )}
        </>
      }
    >
      <ScreenScrollView bounces={false}>
        <GradientView
          gradient="brand"
          style={[styles.hero, { paddingTop: insets.top + spacing.md }]}
        >
          <BrandMark />
          <WelcomeScene />
        </GradientView>
        {isIntroVisible && <WelcomeIntro />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: HERO_RADIUS,
    borderBottomRightRadius: HERO_RADIUS,
  },
  legalRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    // The links' touch targets already space the row.
    marginVertical: -spacing.sm,
  },
});
