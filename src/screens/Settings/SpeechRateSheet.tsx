import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatSpeechRate } from './formatSpeechRate';
import { Button } from '../../components/Button';
import { StepperSheet } from '../../components/preferences/StepperSheet';
import { SPEECH_RATE_RANGE } from '../../domain/preferences';
import { useSpeechSample } from '../../hooks/useSpeechSample';
import { useSession } from '../../session/contexts';
import { useProfile } from '../../session/useUserState';
import { updateProfile } from '../../store/profile';

export function SpeechRateSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const { speechRate } = useProfile();
  const speakSample = useSpeechSample();

  function changeRate(rate: number): void {
    updateProfile(store, { speechRate: rate });
    speakSample(rate);
  }

  return (
    <StepperSheet
      field="speechRate"
      value={speechRate}
      range={SPEECH_RATE_RANGE}
      formatValue={formatSpeechRate}
      onChange={changeRate}
      onClose={onClose}
    >
      <Button
        variant="secondary"
        icon="volume-high"
        label={t('settings.speechRate.playSample')}
        onPress={() => speakSample(speechRate)}
      />
    </StepperSheet>
  );
}
