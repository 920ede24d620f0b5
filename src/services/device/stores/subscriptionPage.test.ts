import { openURL } from 'expo-linking';

import { openSubscriptionPage } from './subscriptionPage';
import { BillingError } from '../../billing';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const APP_STORE_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_URL = 'https://play.google.com/store/account/subscriptions';
const PLAY_PRO_URL = `${PLAY_URL}?sku=threepot.pro.monthly&package=app.threepot.mobile`;

it.each([
  ['app_store', undefined, APP_STORE_URL],
  ['google_play', undefined, PLAY_URL],
  ['google_play', { plan: 'free', store: null }, PLAY_URL],
  ['google_play', { plan: 'pro', store: 'google_play' }, PLAY_PRO_URL],
  ['app_store', { plan: 'pro', store: 'google_play' }, PLAY_PRO_URL],
] as const)('on %s, opens the page of %j', async (deviceStore, subscription, expectedUrl) => {
  await openSubscriptionPage(deviceStore, subscription);

  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

it('rejects with a BillingError when no app opens the URL', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No Activity found'));

  await expect(openSubscriptionPage('google_play')).rejects.toThrow(BillingError);
});
