import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, shadows } from '../theme/metrics';
import { createThemedStyles } from '../theme/useColors';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
