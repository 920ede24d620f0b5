import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { showToast } from '../../components/toast/toast';
import { useServices } from '../../session/contexts';

interface Props {
  uri: string;
  isSaving: boolean;
}

export function ShareButton({ uri, isSaving }: Props): ReactElement {
  const { t } = useTranslation();
  const { photos } = useServices();
  const [isSharing, setIsSharing] = useState(false);

  async function handlePress(): Promise<void> {
    setIsSharing(true);
    await photos
      .sharePhoto(uri)
      .catch(() => showToast({ tone: 'error', message: t('dishPhoto.shareFailed') }));
    setIsSharing(false);
  }

  return (
    <Button
      icon="share-outline"
      label={t('dishPhoto.share')}
      isLoading={isSaving || isSharing}
      onPress={handlePress}
    />
  );
}
