import { useEffect, useState } from 'react';

import { useServices } from '../../session/contexts';

const MS_PER_SECOND = 1_000;
const TICK_INTERVAL_MS = 250;

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Reads the clock instead of counting ticks, because timers stop in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const { getDeviceTimeMs } = useServices();
  const [startTimeMs, setStartTimeMs] = useState(getDeviceTimeMs);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      // Without `abs`, setting the clock back an hour would add an hour to the countdown.
      setElapsedSeconds(Math.floor(Math.abs(getDeviceTimeMs() - startTimeMs) / MS_PER_SECOND));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getDeviceTimeMs, isRunning, startTimeMs]);

  function restartCountdown(): void {
    setStartTimeMs(getDeviceTimeMs());
    setElapsedSeconds(0);
  }

  return { remainingSeconds, restartCountdown };
}
