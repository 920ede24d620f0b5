import { setUpTests } from 'react-native-reanimated';

import { setWindow } from './window';

setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup makes the FlashList export undefined.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// React Navigation's stack imports InteractionManager, which React Native reports as deprecated.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({
  default: (key: string, message: string) => {
    if (key !== 'interaction-manager-deprecated') console.warn(message);
  },
}));

const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

beforeEach(() => {
  setWindow();
  jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') });
});

afterEach(() => {
  consoleSpies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
});
