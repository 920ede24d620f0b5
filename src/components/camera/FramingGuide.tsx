import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';

/** Clockwise from the top left. */
const CORNER_POSITIONS: ViewStyle[] = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

export function FramingGuide(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.guide}>
      {CORNER_POSITIONS.map((position, index) => (
        <View
          key={index}
          style={[styles.corner, position, { transform: [{ rotate: `${index * 90}deg` }] }]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  guide: { flex: 1, margin: spacing.gutter },
  corner: {
    position: 'absolute',
    width: 44,
    height: 44,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.card,
    borderColor: colors.brand,
  },
}));
