import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AiConsentCard } from './AiConsentCard';
import { DocumentLinks } from './DocumentLinks';
import { TopicCard } from './TopicCard';
import { AppText } from '../../components/AppText';
import { GradientView } from '../../components/GradientView';
import { Illustration } from '../../components/Illustration';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SessionContext } from '../../session/contexts';
import { sceneIllustrations } from '../../theme/illustrations';
import { radii, spacing } from '../../theme/metrics';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = use(SessionContext) !== null;
  return (
    <Screen>
      <ScreenHeader dismissal="back" title={t('privacy.title')} />
      <ScreenScrollView>
        <GradientView gradient="filling" style={styles.summary}>
          <View style={styles.summaryText}>
            <AppText variant="heading">{t('privacy.summaryTitle')}</AppText>
            <AppText variant="caption">{t('privacy.summary')}</AppText>
          </View>
          <Illustration source={sceneIllustrations.shield} size={72} />
        </GradientView>
        {isSignedIn && <AiConsentCard />}
        <TopicCard topic="ai" icon="sparkles-outline" />
        <TopicCard topic="server" icon="cloud-outline" />
        <TopicCard topic="phone" icon="phone-portrait-outline" />
        <TopicCard topic="recipes" icon="restaurant-outline" />
        <DocumentLinks />
        <TopicCard topic="credits" icon="heart-outline" />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.card,
  },
  summaryText: { flex: 1, gap: spacing.xs },
});
