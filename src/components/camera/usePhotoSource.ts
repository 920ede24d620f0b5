import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoFormat } from '../../domain/photoSizing';
import type { CameraHandle } from '../../services/photos';
import { useServices } from '../../session/contexts';
import { showToast } from '../toast/toast';

type Source = 'camera' | 'gallery';

interface PhotoSource {
  /** Where a photo is being loaded from, or null. */
  activeSource: Source | null;
  takePhoto: (camera: CameraHandle) => void;
  pickPhoto: () => void;
}

/** Loads one photo at a time, and passes it to `onPhoto` in `format` unless unmounted by then. */
export function usePhotoSource(format: PhotoFormat, onPhoto: (uri: string) => void): PhotoSource {
  const { t } = useTranslation();
  const { photos } = useServices();
  const [activeSource, setActiveSource] = useState<Source | null>(null);
  const listener = useRef<typeof onPhoto>(null);

  useEffect(() => {
    listener.current = onPhoto;
    return () => {
      listener.current = null;
    };
  }, [onPhoto]);

  async function loadPhoto(source: Source, getUri: () => Promise<string | null>): Promise<void> {
    if (activeSource) return;
    setActiveSource(source);
    try {
      const sourceUri = await getUri();
      const uri = sourceUri && (await photos.convertPhoto(sourceUri, format));
      if (uri) listener.current?.(uri);
    } catch {
      // Native errors have no type.
      showToast({ tone: 'error', message: t(`photoCapture.camera.failures.${source}`) });
    }
    setActiveSource(null);
  }

  return {
    activeSource,
    takePhoto: (camera) => loadPhoto('camera', async () => (await camera.takePictureAsync()).uri),
    pickPhoto: () => loadPhoto('gallery', () => photos.pickPhoto()),
  };
}
