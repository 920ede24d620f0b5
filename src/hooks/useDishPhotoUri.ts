import { useMemo } from 'react';

import { useServices, useSession } from '../session/contexts';
import { useRecords } from '../session/useUserState';

/** The recipe's latest unstamped photo on this phone. Cook events sync, but their files do not. */
export function useDishPhotoUri(recipeId: string): string | null {
  const { photos } = useServices();
  const { userId } = useSession().credentials;
  const cookEvents = useRecords('cookEvents');

  return useMemo(() => {
    const newestFirstEvents = cookEvents
      .filter((cookEvent) => cookEvent.recipeId === recipeId)
      .sort((first, second) => Date.parse(second.cookedAt) - Date.parse(first.cookedAt));
    for (const { photoFileName } of newestFirstEvents) {
      const dishPhoto = photoFileName && photos.findDishPhoto(userId, photoFileName);
      if (dishPhoto) return dishPhoto.unstampedUri;
    }
    return null;
  }, [cookEvents, photos, recipeId, userId]);
}
