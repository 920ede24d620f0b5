import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useColors';
import { AppText } from './AppText';

interface Props {
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, style }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="badge" color="onBrand" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.neon,
    transform: [{ skewX: '-10deg' }],
  },
}));
