import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraProblemView, type CameraProblemProps } from './CameraProblemView';
import { useCameraAccess } from './useCameraAccess';
import { usePhotoSource } from './usePhotoSource';
import { Viewfinder } from './Viewfinder';
import type { PhotoFormat } from '../../domain/photoSizing';

interface Props extends Pick<CameraProblemProps, 'textSection' | 'alternative'> {
  format: PhotoFormat;
  /** Receives a temporary, upright JPEG in `format`, from the camera or the gallery. */
  onPhoto: (uri: string) => void;
}

/** A whole screen: the camera, or why it cannot be used. */
export function CameraCapture({ textSection, alternative, format, onPhoto }: Props): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { status, isForeground, reportUnavailable, resolveProblem } = useCameraAccess();
  const { activeSource, takePhoto, pickPhoto } = usePhotoSource(format, onPhoto);

  if (status !== 'checking' && status !== 'granted') {
    return (
      <CameraProblemView
        textSection={textSection}
        alternative={alternative}
        problem={status}
        isLoadingPhoto={activeSource !== null}
        onResolve={resolveProblem}
        onPickPhoto={pickPhoto}
      />
    );
  }
  const isVisible = isFocused && isForeground && activeSource !== 'gallery';
  return (
    <Viewfinder
      title={t(`${textSection}.title`)}
      hint={t(`${textSection}.hint`)}
      aspectRatio={format.aspectRatio}
      isCameraActive={status === 'granted' && isVisible}
      isLoadingPhoto={activeSource !== null}
      onTakePhoto={takePhoto}
      onPickPhoto={pickPhoto}
      onMountError={reportUnavailable}
    />
  );
}
