import type { CreateAxiosDefaults } from 'axios';
import type { Locale } from 'expo-localization';

import type { Billing } from './billing';
import type { KeepAwake } from './keepAwake';
import type { Lifecycle } from './lifecycle';
import type { Links } from './links';
import type { LiveUpdates } from './liveUpdates';
import type { Network } from './network';
import type { Photos } from './photos';
import type { Speech } from './speech';
import type { KeyValueStorage, SecureStorage } from './storage';

export type DeviceLocale = Pick<Locale, 'languageTag' | 'regionCode'>;

/** The services that the store and sync need. None of them depends on React Native. */
export interface DataServices {
  httpConfig: CreateAxiosDefaults;
  network: Network;
  storage: KeyValueStorage;
  createId: () => string;
  getDeviceTimeMs: () => number;
}

/** Everything outside the app's JavaScript. An entry point creates it and passes it to `App`. */
export interface Services extends DataServices {
  billing: Billing;
  keepAwake: KeepAwake;
  lifecycle: Lifecycle;
  links: Links;
  liveUpdates: LiveUpdates;
  photos: Photos;
  secureStorage: SecureStorage;
  speech: Speech;
  /** The user's locales, most preferred first. */
  getLocales: () => DeviceLocale[];
}
