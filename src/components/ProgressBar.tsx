import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '../theme/useColors';

export const PROGRESS_BAR_HEIGHT = 6;

/** Decorative: the text beside it states the value. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  // The library animates only changes, so the bar starts empty.
  const [hasLayout, setHasLayout] = useState(false);
  return (
    <View aria-hidden onLayout={() => setHasLayout(true)}>
      <Bar
        progress={hasLayout ? fraction : 0}
        animated={!isMotionReduced}
        useNativeDriver
        width={null}
        height={PROGRESS_BAR_HEIGHT}
        borderRadius={PROGRESS_BAR_HEIGHT / 2}
        borderWidth={0}
        color={colors.brand}
        unfilledColor={colors.border}
      />
    </View>
  );
}
