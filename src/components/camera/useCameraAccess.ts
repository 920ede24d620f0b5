import { useEffect, useState } from 'react';

import type { CameraPermission, Photos } from '../../services/photos';
import { useServices } from '../../session/contexts';

export type CameraProblem = 'undetermined' | 'denied' | 'unavailable';
type CameraStatus = 'checking' | 'granted' | CameraProblem;

interface CameraAccess {
  status: CameraStatus;
  isForeground: boolean;
  reportUnavailable: () => void;
  /** Takes the next step for the current `CameraProblem`. */
  resolveProblem: () => void;
}

/** Android reports an expired "Only this time" grant as denied, and only a request renews it. */
async function getOrRenewPermission(photos: Photos): Promise<CameraPermission> {
  const permission = await photos.getCameraPermission();
  const isRenewable = permission.status === 'denied' && permission.canAskAgain;
  return isRenewable ? photos.requestCameraPermission() : permission;
}

function convertToStatus(permission: Promise<CameraPermission>): Promise<CameraStatus> {
  return permission.then(
    ({ status }) => status,
    () => 'unavailable',
  );
}

export function useCameraAccess(): CameraAccess {
  const { lifecycle, links, photos } = useServices();
  const [status, setStatus] = useState<CameraStatus>('checking');
  const [isForeground, setIsForeground] = useState(true);

  useEffect(() => {
    void convertToStatus(getOrRenewPermission(photos)).then(setStatus);
    return lifecycle.subscribe((isNowForeground) => {
      setIsForeground(isNowForeground);
      // The user may have changed the permission in the system settings.
      if (isNowForeground) void convertToStatus(photos.getCameraPermission()).then(setStatus);
    });
  }, [lifecycle, photos]);

  function resolveProblem(): void {
    if (status === 'denied') void links.openSettings();
    else void convertToStatus(photos.requestCameraPermission()).then(setStatus);
  }

  return {
    status,
    isForeground,
    resolveProblem,
    reportUnavailable: () => setStatus('unavailable'),
  };
}
