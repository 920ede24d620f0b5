import { useRef, useState } from 'react';

import { getApiErrorCode, type ApiErrorCode } from '../api/apiError';

interface RequestState {
  isPending: boolean;
  /** Why the last run failed, or null. */
  errorCode: ApiErrorCode | null;
  /** Does nothing while an earlier run is pending. */
  runAction: (action: () => Promise<void>) => Promise<void>;
  clearError: () => void;
}

/** The state of a server call that the user starts. */
export function useRequest(): RequestState {
  // Two events can arrive before the render that shows `isPending`.
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<ApiErrorCode | null>(null);

  async function runAction(action: () => Promise<void>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setErrorCode(null);
    try {
      await action();
    } catch (error) {
      setErrorCode(getApiErrorCode(error));
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { isPending, errorCode, runAction, clearError: () => setErrorCode(null) };
}
