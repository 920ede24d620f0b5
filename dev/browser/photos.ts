import type { Photos } from '../../src/services/photos';

export function createBrowserPhotos(devicePhotos: Photos): Photos {
  return devicePhotos;
}
