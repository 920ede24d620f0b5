import { AppState } from 'react-native';

import type { Lifecycle } from '../lifecycle';

export const deviceLifecycle: Lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports 'inactive' while the app is still visible, such as under a system dialog.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
