import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/preferences/IconTile';
import type { privacy } from '../../i18n/en/privacy';
import { spacing } from '../../theme/metrics';

interface Props {
  topic: keyof typeof privacy.topics;
  icon: IconName;
}

export function TopicCard({ topic, icon }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <AppText role="heading" variant="section" style={styles.text}>
          {t(`privacy.topics.${topic}.title`)}
        </AppText>
      </View>
      {t(`privacy.topics.${topic}.points`, { returnObjects: true }).map((point) => (
        <View key={point} style={styles.point}>
          <AppText aria-hidden variant="bodyBold" color="success">
            •
          </AppText>
          <AppText color="textSecondary" style={styles.text}>
            {point}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  point: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
