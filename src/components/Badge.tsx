import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { radii, spacing } from '../theme/metrics';
import { typography } from '../theme/typography';
import { createThemedStyles } from '../theme/useColors';

interface Props {
  label: string;
  /** Multiplies the badge's size, in place of the system's text size. */
  fixedScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, fixedScale, style }: Props): ReactElement {
  const styles = useStyles();
  const scale = fixedScale ?? 1;
  const { fontSize, lineHeight } = typography.badge;
  const boxSize = {
    paddingHorizontal: 10 * scale,
    paddingVertical: spacing.xs * scale,
    borderRadius: radii.badge * scale,
  };
  return (
    <View style={[styles.badge, boxSize, style]}>
      <AppText
        variant="badge"
        color="onBrand"
        allowFontScaling={fixedScale === undefined}
        maxFontSizeMultiplier={1.5}
        style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignSelf: 'flex-start',
    backgroundColor: colors.neon,
    transform: [{ skewX: '-10deg' }],
  },
}));
