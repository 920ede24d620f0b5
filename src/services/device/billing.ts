import { Platform } from 'react-native';

import { playBillingModule, storeKitModule } from '../../../modules/store-billing';
import type { Billing } from '../billing';
import { createAppStoreBilling } from './stores/appStoreBilling';
import { createGooglePlayBilling } from './stores/googlePlayBilling';
import { createUnavailableBilling } from './stores/unavailableBilling';

export function createDeviceBilling(): Billing {
  if (storeKitModule) return createAppStoreBilling(storeKitModule);
  if (playBillingModule) return createGooglePlayBilling(playBillingModule);
  return createUnavailableBilling(Platform.OS === 'ios' ? 'app_store' : 'google_play');
}
