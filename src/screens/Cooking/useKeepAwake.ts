import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../../session/contexts';

/** Keeps the display on while the screen has focus. */
export function useKeepAwake(): void {
  const { keepAwake, lifecycle } = useServices();
  useFocusEffect(
    useCallback(() => {
      void keepAwake.activate();
      // The system may release the lock while the app is in the background.
      const unsubscribe = lifecycle.subscribe((isForeground) => {
        if (isForeground) void keepAwake.activate();
      });
      return () => {
        unsubscribe();
        void keepAwake.deactivate();
      };
    }, [keepAwake, lifecycle]),
  );
}
