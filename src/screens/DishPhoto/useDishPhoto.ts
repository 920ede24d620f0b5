import { useMemo, useState } from 'react';
import type { View } from 'react-native';

import { playHaptic } from '../../components/playHaptic';
import type { CookEvent } from '../../domain/types';
import { useServices, useSession } from '../../session/contexts';
import { linkDishPhoto } from '../../store/cookEvents';

export interface PreviewState {
  status: 'saving' | 'failed' | 'saved';
  /** The stamped file once saved, and the unstamped photo before that. */
  uri: string;
}

export type DishPhotoState = { status: 'camera' } | PreviewState;

interface DishPhotoEditor {
  state: DishPhotoState;
  hasSavedPhoto: boolean;
  openCamera: () => void;
  showSavedPhoto: () => void;
  startSaving: (unstampedUri: string) => void;
  saveCanvas: (unstampedUri: string, canvas: View) => void;
  reportFailure: (unstampedUri: string) => void;
}

export function useDishPhoto({ id, photoFileName }: CookEvent): DishPhotoEditor {
  const { createId, photos } = useServices();
  const { credentials, persistence, store } = useSession();
  const { userId } = credentials;
  const [unsavedState, setUnsavedState] = useState<DishPhotoState | null>(null);
  const stampedUri = useMemo(
    () => photoFileName && photos.findDishPhoto(userId, photoFileName)?.stampedUri,
    [photoFileName, photos, userId],
  );

  function reportFailure(uri: string): void {
    setUnsavedState({ status: 'failed', uri });
  }

  async function saveCanvas(unstampedUri: string, canvas: View): Promise<void> {
    // A new name for each photo, because images are cached by URI.
    const fileName = `${createId()}.jpg`;
    try {
      const stampedBase64 = await photos.captureView(canvas);
      await photos.saveDishPhoto(userId, fileName, { unstampedUri, stampedBase64 });
    } catch {
      // Native errors have no type.
      return reportFailure(unstampedUri);
    }
    linkDishPhoto(store, id, fileName);
    setUnsavedState(null);
    playHaptic();
    // The replaced photo stays until the stored cook event no longer refers to it.
    await persistence.flush();
    if (photoFileName) await photos.deleteDishPhoto(userId, photoFileName);
  }

  return {
    state:
      unsavedState ?? (stampedUri ? { status: 'saved', uri: stampedUri } : { status: 'camera' }),
    hasSavedPhoto: !!stampedUri,
    openCamera: () => setUnsavedState({ status: 'camera' }),
    showSavedPhoto: () => setUnsavedState(null),
    startSaving: (uri) => setUnsavedState({ status: 'saving', uri }),
    saveCanvas,
    reportFailure,
  };
}
