import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { shallow as isShallowEqual } from 'zustand/shallow';

import type { Network } from '../network';

// Android reports isInternetReachable as false on LAN-only Wi-Fi, where the server may be reachable.
function hasConnection(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const deviceNetwork: Network = {
  isConnected: async () => hasConnection(await getNetworkStateAsync()),
  subscribe(listener) {
    let previousState: NetworkState | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the state whenever the signal strength or the bandwidth estimate changes.
      if (isShallowEqual(state, previousState)) return;
      previousState = state;
      listener(hasConnection(state));
    });
    return () => subscription.remove();
  },
};
