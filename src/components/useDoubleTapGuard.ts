import { useId, useRef } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_RADIUS = 24;

interface Tap {
  controlId: string;
  timeMs: number;
  x: number;
  y: number;
}

let previousTap: Tap | null = null;

function isDoubleTapAcrossControls(tap: Tap): boolean {
  if (!previousTap || previousTap.controlId === tap.controlId) return false;
  const distance = Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y);
  const intervalMs = Math.abs(tap.timeMs - previousTap.timeMs);
  return distance < DOUBLE_TAP_RADIUS && intervalMs < DOUBLE_TAP_TIMEOUT_MS;
}

/**
 * Ignores the second tap of a double tap when the first has put a different control under the
 * finger. A control whose action changes in the same position needs a new `key` to count as different.
 */
export function useDoubleTapGuard(
  onPress: PressableProps['onPress'],
): Pick<PressableProps, 'onPress' | 'onPressIn'> {
  const controlId = useId();
  // Stays null when a screen reader activates the control.
  const currentTap = useRef<Tap>(null);

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    currentTap.current = {
      controlId,
      timeMs: Date.now(),
      x: nativeEvent.pageX,
      y: nativeEvent.pageY,
    };
  }

  function handlePress(event: GestureResponderEvent): void {
    const tap = currentTap.current;
    currentTap.current = null;
    if (tap && isDoubleTapAcrossControls(tap)) return;
    previousTap = tap && { ...tap, timeMs: Date.now() };
    onPress?.(event);
  }

  return { onPressIn: handlePressIn, onPress: handlePress };
}
