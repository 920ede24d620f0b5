import { Image } from 'expo-image';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ShareButton } from './ShareButton';
import type { PreviewState } from './useDishPhoto';
import { Button } from '../../components/Button';
import { PhotoFrame } from '../../components/camera/PhotoFrame';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { DISH_PHOTO_FORMAT } from '../../domain/photoSizing';
import { durationsMs } from '../../theme/metrics';

interface Props extends PreviewState, PropsWithChildren {
  /** Read by screen readers. */
  photoLabel: string;
  onRetry: () => void;
  onRetake: () => void;
}

export function DishPhotoPreview({
  status,
  uri,
  photoLabel,
  onRetry,
  onRetake,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      {status === 'failed' ? (
        <>
          <Notice tone="error" icon="alert-circle" message={t('dishPhoto.saveFailed')} />
          <Button label={t('common.retry')} onPress={onRetry} />
        </>
      ) : (
        <ShareButton uri={uri} isSaving={status === 'saving'} />
      )}
      <Button
        variant="secondary"
        label={t('dishPhoto.retake')}
        isDisabled={status === 'saving'}
        onPress={onRetake}
      />
    </>
  );
  return (
    <Screen scheme="dark" footer={footer}>
      <ScreenHeader dismissal="close" title={t('dishPhoto.title')} />
      <PhotoFrame aspectRatio={DISH_PHOTO_FORMAT.aspectRatio}>
        <Image
          accessible
          accessibilityLabel={photoLabel}
          source={uri}
          cachePolicy="none"
          transition={durationsMs.medium}
          style={StyleSheet.absoluteFill}
        />
      </PhotoFrame>
      {children}
    </Screen>
  );
}
