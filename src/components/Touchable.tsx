import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useDoubleTapGuard } from './useDoubleTapGuard';
import { sizes } from '../theme/metrics';

interface Props extends Omit<PressableProps, 'style' | 'onPressIn'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, the minimum target size and a pressed state. */
export function Touchable({ style, onPress, ...pressableProps }: Props): ReactElement {
  const pressHandlers = useDoubleTapGuard(onPress);
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressHandlers}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.6 },
});
