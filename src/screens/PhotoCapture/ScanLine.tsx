import { useEffect, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/useColors';

const PASS_DURATION_MS = 1800;

/** A line that moves down and up its parent. */
export function ScanLine(): ReactElement | null {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const topPercent = useSharedValue(0);
  const positionStyle = useAnimatedStyle(() => ({ top: `${topPercent.get()}%` }));

  useEffect(() => {
    topPercent.set(withRepeat(withTiming(100, { duration: PASS_DURATION_MS }), -1, true));
  }, [topPercent]);

  return isMotionReduced ? null : <Animated.View style={[styles.line, positionStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    position: 'absolute',
    width: '100%',
    height: 3,
    backgroundColor: colors.brandText,
    boxShadow: `0 0 18px 6px ${colors.brand}`,
  },
}));
