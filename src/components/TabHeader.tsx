import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SyncIndicator } from './SyncIndicator';
import { spacing } from '../theme/metrics';

interface Props {
  eyebrow: string;
  title: string;
}

export function TabHeader({ eyebrow, title }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <View style={styles.eyebrowRow}>
          <AppText
            variant="eyebrow"
            color="brandText"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.eyebrow}
          >
            {eyebrow}
          </AppText>
          <SyncIndicator />
        </View>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.15}>
          {title}
        </AppText>
      </View>
      <IconButton
        icon="settings-outline"
        label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  eyebrowRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  eyebrow: { flexShrink: 1 },
});
