import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { fitAspectRatio, type Size } from '../../domain/photoSizing';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';

interface Props extends PropsWithChildren {
  aspectRatio: number;
}

/** The largest frame with `aspectRatio` that fits in the remaining space, centred in it. */
export function PhotoFrame({ aspectRatio, children }: Props): ReactElement {
  const styles = useStyles();
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  return (
    <View onLayout={(event) => setBounds(event.nativeEvent.layout)} style={styles.bounds}>
      <View style={[styles.frame, fitAspectRatio(bounds, aspectRatio)]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bounds: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
  },
  frame: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.card },
}));
