import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { useSession } from '../session/contexts';
import { updateProfile } from '../store/profile';

interface Props {
  onAgree?: () => void;
  onDecline: () => void;
}

/** Asks again, before anything is sent, a user who withdrew the consent given in Setup. */
export function AiConsentSheet({ onAgree, onDecline }: Props): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();

  function handleAgree(): void {
    updateProfile(store, { hasAiConsent: true });
    onAgree?.();
  }

  return (
    <Sheet
      title={t('common.aiConsent.title')}
      onClose={onDecline}
      footer={
        <>
          <Button label={t('common.aiConsent.agree')} onPress={handleAgree} />
          <Button variant="secondary" label={t('common.aiConsent.decline')} onPress={onDecline} />
        </>
      }
    >
      <Notice icon="sparkles" message={t('common.aiConsent.disclosure')} />
    </Sheet>
  );
}
