import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUtterance } from './useUtterance';
import { showToast } from '../components/toast/toast';
import { selectVoice } from '../domain/voices';
import type { Utterance } from '../services/speech';
import { useServices } from '../session/contexts';
import { useProfile } from '../session/useUserState';

/** Returns a function that speaks a sample sentence at `rate`. */
export function useSpeechSample(): (rate: number) => void {
  const { t } = useTranslation();
  const { speech } = useServices();
  const { country } = useProfile();
  const [utterance, setUtterance] = useState<Utterance | null>(null);
  useUtterance(utterance, () => setUtterance(null));

  return async (rate) => {
    const voice = selectVoice(await speech.listVoices(), 'en', country);
    if (voice) setUtterance({ text: t('cooking.speechSample'), voice, rate });
    else showToast({ tone: 'info', message: t('cooking.noVoice') });
  };
}
