import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBrowserPhotos } from './photos';
import type { Services } from '../../src/services/services';

/** Replaces the services that a browser lacks. */
export function adaptServicesToBrowser(services: Services): Services {
  return {
    ...services,
    keepAwake: { activate: async () => {}, deactivate: async () => {} },
    links: {
      ...services.links,
      openSettings: async () => window.alert('On a phone, this opens the system settings.'),
    },
    photos: createBrowserPhotos(services.photos),
    secureStorage: AsyncStorage,
  };
}
