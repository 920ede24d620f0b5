import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { adaptServicesToBrowser } from './browser/browserServices';
import { enableTextAreaGrowth } from './browser/textAreaGrowth';
import { fakeBilling } from './fakeStore/fakeBilling';
import { FakeStoreDialog } from './fakeStore/FakeStoreDialog';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import type { Services } from '../src/services/services';

const API_PORT = 8000;
const isBrowser = Platform.OS === 'web';

/** The dev server runs on the machine that serves this bundle. */
function getDefaultApiUrl(): string {
  const bundleUrl = isBrowser ? window.location.href : `http://${Constants.expoConfig?.hostUri}`;
  return `http://${new URL(bundleUrl).hostname}:${API_PORT}`;
}

const phoneServices: Services = {
  ...createDeviceServices(process.env.EXPO_PUBLIC_API_URL ?? getDefaultApiUrl()),
  billing: fakeBilling,
};
const services = isBrowser ? adaptServicesToBrowser(phoneServices) : phoneServices;

function DevApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <FakeStoreDialog />
    </>
  );
}

if (isBrowser) enableTextAreaGrowth();
registerRootComponent(DevApp);
