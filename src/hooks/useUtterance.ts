import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/toast/toast';
import type { Utterance, UtteranceOutcome } from '../services/speech';
import { useServices } from '../session/contexts';

/**
 * Speaks each new `utterance` object. Other audio stays ducked until `utterance` is null or the
 * component unmounts. `onEnd` is called only for the current utterance, and on backgrounding.
 */
export function useUtterance(
  utterance: Utterance | null,
  onEnd: (outcome: UtteranceOutcome) => void,
): void {
  const { t } = useTranslation();
  const { lifecycle, speech } = useServices();
  const isReading = utterance !== null;

  const handleEnd = useEffectEvent((outcome: UtteranceOutcome) => {
    if (outcome === 'failed') showToast({ tone: 'error', message: t('cooking.speechFailed') });
    onEnd(outcome);
  });

  useEffect(() => {
    if (!utterance) return;
    let isCurrent = true;
    void speech.speakUtterance(utterance).then((outcome) => {
      if (isCurrent) handleEnd(outcome);
    });
    return () => {
      isCurrent = false;
    };
  }, [speech, utterance]);

  useEffect(() => {
    if (!isReading) return;
    const unsubscribe = lifecycle.subscribe((isForeground) => {
      if (!isForeground) handleEnd('stopped');
    });
    return () => {
      unsubscribe();
      void speech.endReading();
    };
  }, [isReading, lifecycle, speech]);
}
