import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar, PROGRESS_BAR_HEIGHT } from './ProgressBar';
import { radii, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useColors';

const MAX_SEGMENT_COUNT = 12;

interface Props {
  filledCount: number;
  totalCount: number;
}

/** One segment per unit, or a continuous bar when the segments would be too narrow. */
export function SegmentedBar({ filledCount, totalCount }: Props): ReactElement {
  const styles = useStyles();
  if (totalCount > MAX_SEGMENT_COUNT) return <ProgressBar fraction={filledCount / totalCount} />;
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: totalCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < filledCount && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: PROGRESS_BAR_HEIGHT,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  filled: { backgroundColor: colors.brand },
}));
