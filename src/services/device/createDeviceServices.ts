import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { Services } from '../services';
import { createDeviceBilling } from './billing';
import { deviceLifecycle } from './lifecycle';
import { createSocketLiveUpdates } from './liveUpdates';
import { deviceNetwork } from './network';
import { devicePhotos } from './photos';
import { createDeviceSpeech } from './speech';

/** Loads native modules, so only entry points import it. */
export function createDeviceServices(apiUrl: string): Services {
  return {
    httpConfig: { baseURL: apiUrl },
    network: deviceNetwork,
    storage: AsyncStorage,
    createId: randomUUID,
    getDeviceTimeMs: () => Date.now(),
    billing: createDeviceBilling(),
    keepAwake: { activate: activateKeepAwakeAsync, deactivate: deactivateKeepAwake },
    lifecycle: deviceLifecycle,
    links: {
      termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
      privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
      openUrl: openURL,
      openSettings,
    },
    liveUpdates: createSocketLiveUpdates(apiUrl),
    photos: devicePhotos,
    secureStorage: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
    speech: createDeviceSpeech(),
    getLocales,
  };
}
