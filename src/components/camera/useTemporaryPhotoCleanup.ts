import { useEffect } from 'react';

import { useServices } from '../../session/contexts';

/** For a screen that uses `CameraCapture`. Deletes its temporary photos when it unmounts. */
export function useTemporaryPhotoCleanup(): void {
  const { photos } = useServices();
  useEffect(() => () => void photos.deleteTemporaryPhotos(), [photos]);
}
