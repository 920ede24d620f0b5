import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IllustrationScene } from '../../components/IllustrationScene';
import { TextButton } from '../../components/TextButton';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { sceneIllustrations } from '../../theme/illustrations';
import { spacing } from '../../theme/metrics';

export function SetupHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactHeight();
  return (
    <View style={styles.header}>
      <View style={styles.topRow}>
        <AppText variant="eyebrow" color="brandText" maxFontSizeMultiplier={1.3}>
          {t('auth.setup.eyebrow')}
        </AppText>
        <TextButton label={t('common.privacy')} onPress={() => navigation.navigate('Privacy')} />
      </View>
      <AppText role="heading" variant={isCompact ? 'subtitle' : 'title'}>
        {t('auth.setup.title')}
      </AppText>
      <AppText variant={isCompact ? 'caption' : 'body'} color="textSecondary">
        {t('auth.setup.message')}
      </AppText>
      {!isCompact && (
        <IllustrationScene
          illustration={sceneIllustrations.globe}
          accents={[sceneIllustrations.chilli, sceneIllustrations.corn]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    // The button's touch target already spaces the row.
    marginRight: -spacing.lg,
    marginBottom: -spacing.sm,
  },
});
