import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import { spacing } from '../../theme/metrics';

interface Props extends PropsWithChildren {
  illustration: number;
  title: string;
  message: string;
  trailing?: ReactNode;
}

export function StatusCard({
  illustration,
  title,
  message,
  trailing,
  children,
}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Illustration source={illustration} size={56} />
        <View style={styles.text}>
          <AppText role="heading" variant="section" maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
