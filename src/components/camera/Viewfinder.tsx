import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CameraHandle } from '../../services/photos';
import { useServices } from '../../session/contexts';
import { palettes } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { CameraControls } from './CameraControls';
import { FramingGuide } from './FramingGuide';
import { PhotoFrame } from './PhotoFrame';

interface Props {
  title: string;
  hint: string;
  /** Without it, the preview extends to the screen's edges. */
  aspectRatio?: number;
  /** While false, the camera is released. */
  isCameraActive: boolean;
  isLoadingPhoto: boolean;
  onTakePhoto: (camera: CameraHandle) => void;
  onPickPhoto: () => void;
  onMountError: () => void;
}

export function Viewfinder({
  title,
  hint,
  aspectRatio,
  isCameraActive,
  isLoadingPhoto,
  onTakePhoto,
  onPickPhoto,
  onMountError,
}: Props): ReactElement {
  const { CameraView } = useServices().photos;
  const insets = useSafeAreaInsets();
  const camera = useRef<CameraHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isReady, setIsReady] = useState(false);
  const handleReady = useCallback(() => setIsReady(true), []);
  if (isReady && !isCameraActive) setIsReady(false);

  const preview = isCameraActive && (
    <CameraView
      ref={camera}
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={handleReady}
      onMountError={onMountError}
      style={StyleSheet.absoluteFill}
    />
  );
  const header = (
    <View style={[{ paddingTop: insets.top }, !aspectRatio && styles.scrim]}>
      <ScreenHeader dismissal="close" title={title} />
    </View>
  );
  const footer = (
    <>
      <AppText variant="caption" color="textSecondary" isCentered style={styles.hint}>
        {hint}
      </AppText>
      <CameraControls
        isBusy={!isReady || isLoadingPhoto}
        isTorchOn={isTorchOn}
        onTakePhoto={() => camera.current && onTakePhoto(camera.current)}
        onPickPhoto={onPickPhoto}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      />
    </>
  );

  return (
    <Screen scheme="dark" topEdgeScheme="dark" footer={footer}>
      {aspectRatio ? (
        <>
          {header}
          <PhotoFrame aspectRatio={aspectRatio}>{preview}</PhotoFrame>
        </>
      ) : (
        <View style={styles.fullScreen}>
          {preview}
          {header}
          <FramingGuide />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fullScreen: {
    flex: 1,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  scrim: { backgroundColor: palettes.dark.backdrop },
  hint: { paddingVertical: spacing.xs },
});
