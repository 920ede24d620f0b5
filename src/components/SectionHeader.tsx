import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useColors';

interface Props {
  title: string;
  detail?: string;
}

export function SectionHeader({ title, detail }: Props): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.header}>
      <View style={styles.accent} />
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={fontScale > 1 ? 3 : 1}
          style={styles.detail}
        >
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
  accent: { width: 4, height: 16, backgroundColor: colors.brand, transform: [{ skewX: '-10deg' }] },
  title: { flexShrink: 1 },
  detail: { flex: 1, minWidth: '20%', textAlign: 'right' },
}));
