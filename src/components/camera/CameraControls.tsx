import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { GradientView } from '../GradientView';
import { IconButton } from '../IconButton';
import { Spinner } from '../Spinner';
import { Touchable } from '../Touchable';

const SHUTTER_SIZE = 80;

interface Props {
  /** The camera is starting, or a photo is being loaded. */
  isBusy: boolean;
  isTorchOn: boolean;
  onTakePhoto: () => void;
  onPickPhoto: () => void;
  onToggleTorch: () => void;
}

export function CameraControls({
  isBusy,
  isTorchOn,
  onTakePhoto,
  onPickPhoto,
  onToggleTorch,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconButton
        icon="images-outline"
        label={t('photoCapture.camera.gallery')}
        size={sizes.control}
        onPress={onPickPhoto}
      />
      <Touchable
        aria-label={t('photoCapture.camera.shutter')}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={() => onTakePhoto()}
        style={styles.shutter}
      >
        <GradientView gradient="brand" style={styles.shutterCenter}>
          {isBusy && <Spinner color="onBrand" />}
        </GradientView>
      </Touchable>
      <IconButton
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        label={t(`photoCapture.camera.${isTorchOn ? 'torchOff' : 'torchOn'}`)}
        variant={isTorchOn ? 'primary' : 'card'}
        size={sizes.control}
        onPress={onToggleTorch}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 4,
    borderColor: colors.text,
  },
  shutterCenter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SHUTTER_SIZE / 2,
  },
}));
