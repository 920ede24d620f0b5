import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { Icon } from '../Icon';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 110;
/** A quick swipe counts for the distance that its velocity covers in this time. */
const PROJECTION_SECONDS = 0.05;
const SLIDE_TIMING = { duration: durationsMs.short };

export const ROW_EXIT_DURATION_MS = durationsMs.medium;

interface Props extends PropsWithChildren {
  itemId: string;
  /** The item is already deleted, and its row is fading out. */
  isExiting: boolean;
  onSwipe: () => void;
}

/** A row that is deleted by a swipe to the left, and fades out however it was deleted. */
export function RemovableRow({ itemId, isExiting, onSwipe, children }: Props): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const opacity = useSharedValue(1);
  const rowStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const actionStyle = useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 }));
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  // The list recycles this component, so a new `itemId` resets it, as an Undo does.
  useLayoutEffect(() => {
    if (isExiting) {
      opacity.set(withTiming(0, { duration: ROW_EXIT_DURATION_MS, easing: Easing.cubic }));
    } else {
      opacity.set(1);
      offset.set(0);
    }
  }, [itemId, isExiting, offset, opacity]);

  const swipe = Gesture.Pan()
    .withTestId(`swipe-${itemId}`)
    .enabled(!isExiting)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const distance = -(translationX + velocityX * PROJECTION_SECONDS);
      const shouldDelete = isReleased && distance > DELETE_DISTANCE;
      offset.set(withTiming(shouldDelete ? -width : 0, SLIDE_TIMING));
      if (shouldDelete) scheduleOnRN(onSwipe);
    });

  return (
    <Animated.View aria-hidden={isExiting} style={rowStyle}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.action, actionStyle]}>
        <Icon name="trash" size={24} color="card" />
      </Animated.View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.content, contentStyle]}>{children}</Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
    backgroundColor: colors.error,
  },
  content: { backgroundColor: colors.card },
}));
