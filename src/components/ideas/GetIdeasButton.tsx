import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecords, useSessionStatus } from '../../session/useUserState';
import { AiConsentSheet } from '../AiConsentSheet';
import { Button } from '../Button';
import { StaleLeftoversSheet } from './StaleLeftoversSheet';
import { useIdeasRequest } from './useIdeasRequest';

interface Props {
  label?: string;
  /** Called when online, before the pantry is read. */
  onBeforeRequest?: () => void;
}

export function GetIdeasButton({ label, onBeforeRequest }: Props): ReactElement {
  const { t } = useTranslation();
  const isPantryEmpty = useRecords('pantryItems').length === 0;
  const isGenerating = useSessionStatus((status) => status.isGenerating);
  const { step, requestIdeas, cancelRequest } = useIdeasRequest(onBeforeRequest);
  return (
    <>
      <Button
        icon="flash"
        label={isGenerating ? t('ideas.waiting.button') : (label ?? t('ideas.getIdeas'))}
        isDisabled={isPantryEmpty}
        isLoading={isGenerating || step === 'connection'}
        onPress={requestIdeas}
      />
      {step === 'consent' && <AiConsentSheet onAgree={requestIdeas} onDecline={cancelRequest} />}
      {step === 'freshness' && (
        <StaleLeftoversSheet onConfirm={requestIdeas} onCancel={cancelRequest} />
      )}
    </>
  );
}
