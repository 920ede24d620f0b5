import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { DishPhotoState } from './useDishPhoto';

/**
 * A capture needs its view mounted, so a request to leave waits for the save. A failed save drops
 * the request, and a repeated request leaves at once.
 */
export function useDeferredRemoval(status: DishPhotoState['status']): void {
  const navigation = useNavigation();
  const deferredAction = useRef<NavigationAction>(null);

  usePreventRemove(status === 'saving', ({ data: { action } }) => {
    const isRepeated = deferredAction.current !== null;
    deferredAction.current = isRepeated ? null : action;
    if (isRepeated) navigation.dispatch(action);
  });

  useEffect(() => {
    if (status === 'saved' && deferredAction.current) navigation.dispatch(deferredAction.current);
    deferredAction.current = null;
  }, [navigation, status]);
}
