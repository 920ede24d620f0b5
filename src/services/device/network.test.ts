import { addNetworkStateListener, type NetworkState } from 'expo-network';

import { deviceNetwork } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const WIFI = { type: 'WIFI', isConnected: true };
const CELLULAR = { type: 'CELLULAR', isConnected: true };
const OFFLINE = { type: 'NONE', isConnected: false };

it.each([
  ['ignores a repeated state', [WIFI, WIFI, WIFI], [true]],
  ['reports a reconnection', [WIFI, OFFLINE, WIFI], [true, false, true]],
  ['reports a change of network type', [WIFI, CELLULAR], [true, true]],
])('%s', (_title, states, expectedValues) => {
  const listener = jest.fn();
  deviceNetwork.subscribe(listener);
  const emitState = jest.mocked(addNetworkStateListener).mock.lastCall?.[0];

  states.forEach((state) => emitState?.({ ...state } as NetworkState));

  expect(listener.mock.calls.flat()).toEqual(expectedValues);
});
