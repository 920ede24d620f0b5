import { openURL } from 'expo-linking';

import { throwBillingError } from './nativeErrors';
import { PRODUCT_IDS } from './products';
import type { Plan, Store } from '../../../domain/types';
import type { ManagedSubscription } from '../../billing';

const ANDROID_PACKAGE_NAME = 'app.threepot.mobile';
const APP_STORE_URL = 'https://apps.apple.com/account/subscriptions';
const GOOGLE_PLAY_URL = 'https://play.google.com/store/account/subscriptions';

function getSubscriptionUrl(store: Store, plan: Plan = 'free'): string {
  if (store === 'app_store') return APP_STORE_URL;
  if (plan === 'free') return GOOGLE_PLAY_URL;
  return `${GOOGLE_PLAY_URL}?sku=${PRODUCT_IDS[plan]}&package=${ANDROID_PACKAGE_NAME}`;
}

export async function openSubscriptionPage(
  deviceStore: Store,
  subscription?: ManagedSubscription,
): Promise<void> {
  const url = getSubscriptionUrl(subscription?.store ?? deviceStore, subscription?.plan);
  await openURL(url).catch(throwBillingError);
}
