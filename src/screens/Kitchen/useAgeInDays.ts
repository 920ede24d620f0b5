import { useCallback, useSyncExternalStore } from 'react';

import { useServices, useSession } from '../../session/contexts';

const DAY_MS = 24 * 60 * 60 * 1000;

function getLocalMidnightMs(timestamp: string): number {
  return new Date(timestamp).setHours(0, 0, 0, 0);
}

/** Calendar days since `timestamp`, recalculated when the app returns to the foreground. */
export function useAgeInDays(timestamp: string): number {
  const { lifecycle } = useServices();
  const { store } = useSession();
  const subscribe = useCallback(
    (listener: () => void) => lifecycle.subscribe(listener),
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, () => {
    const elapsedMs =
      getLocalMidnightMs(store.getEditContext().now) - getLocalMidnightMs(timestamp);
    // Rounding absorbs the 23-hour and 25-hour days of daylight saving time.
    return Math.max(0, Math.round(elapsedMs / DAY_MS));
  });
}
