import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Illustration } from './Illustration';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { sceneIllustrations } from '../theme/illustrations';
import { sizes, spacing } from '../theme/metrics';

/** Shorter than `EmptyState`, so that it fits between a search field and the keyboard. */
export function NoMatchCard({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <Illustration source={sceneIllustrations.magnifier} size={sizes.touchTarget} />
      <View style={styles.text}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('settings.picker.noMatchHint')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  text: { flex: 1 },
});
