import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState, useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

/** Slides out of the layout as the keyboard opens, which leaves its height to the content below. */
export function CollapsingHeader({ children }: PropsWithChildren): ReactElement {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { progress } = useReanimatedKeyboardAnimation();
  const height = useSharedValue(0);
  const collapseStyle = useAnimatedStyle(() => ({
    marginTop: -height.get() * progress.get(),
    opacity: 1 - progress.get(),
  }));
  return (
    <View aria-hidden={isKeyboardVisible} style={styles.viewport}>
      <Animated.View
        onLayout={(event) => height.set(event.nativeEvent.layout.height)}
        style={collapseStyle}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
});
