import { useEffect, useRef, useState } from 'react';

import type { DetectionFailure } from './detectionFailure';
import { getApiErrorCode } from '../../api/apiError';
import { detectIngredients } from '../../api/pantry';
import type { DetectedItem } from '../../domain/types';
import { useServices, useSession } from '../../session/contexts';
import { useProfile } from '../../session/useUserState';

interface DetectionAttempt {
  photoUri: string;
  /** Null while the request is in flight. */
  failure: DetectionFailure | null;
}

interface Detection {
  attempt: DetectionAttempt | null;
  startDetection: (photoUri: string) => void;
  /** Aborts the request, or dismisses its failure. */
  resetDetection: () => void;
}

export function useDetection(
  onDetected: (items: DetectedItem[], photoUri: string) => void,
): Detection {
  const { photos } = useServices();
  const { client } = useSession();
  const { language } = useProfile();
  const [attempt, setAttempt] = useState<DetectionAttempt | null>(null);
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  function resetDetection(): void {
    abortController.current?.abort();
    setAttempt(null);
  }

  async function startDetection(photoUri: string): Promise<void> {
    resetDetection();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setAttempt({ photoUri, failure: null });

    const form = { photo: await photos.createUploadPart(photoUri), language };
    const result = await detectIngredients(client, form, signal).catch(getApiErrorCode);
    if (signal.aborted) return;
    if (typeof result === 'string') {
      setAttempt({ photoUri, failure: result });
    } else if (result.length === 0) {
      setAttempt({ photoUri, failure: 'nothing_recognized' });
    } else {
      setAttempt(null);
      onDetected(result, photoUri);
    }
  }

  return { attempt, startDetection, resetDetection };
}
