import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { PROGRESS_BAR_HEIGHT } from '../../components/ProgressBar';
import type { Slot } from '../../domain/types';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';

export function IdeaCardSkeleton({ slot }: { slot: Slot }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card aria-hidden style={styles.card}>
      <View style={styles.row}>
        <View style={styles.lines}>
          <Badge label={t(`common.slots.${slot}`)} />
          <View style={styles.longLine} />
          <View style={styles.shortLine} />
        </View>
        <View style={styles.disc} />
      </View>
      <View style={styles.bar} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => {
  const placeholder = { borderRadius: radii.round, backgroundColor: colors.muted };
  return {
    card: { gap: spacing.xl, padding: spacing.lg, paddingBottom: spacing.gutter },
    row: { flexDirection: 'row', gap: spacing.lg },
    lines: { flex: 1, gap: spacing.md },
    longLine: { ...placeholder, width: '90%', height: 18 },
    shortLine: { ...placeholder, width: '60%', height: 18 },
    disc: { ...placeholder, width: 88, height: 88 },
    bar: { ...placeholder, height: PROGRESS_BAR_HEIGHT, backgroundColor: colors.border },
  };
});
