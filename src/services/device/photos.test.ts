import { launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import { devicePhotos } from './photos';

jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PHOTO_URI = 'file:///cache/photo.jpg';

it.each([
  [{ canceled: false, assets: [{ uri: PHOTO_URI }] }, PHOTO_URI],
  [{ canceled: true, assets: null }, null],
])('maps the picker result %j to %p', async (result, expectedUri) => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(result as ImagePickerResult);

  expect(await devicePhotos.pickPhoto()).toBe(expectedUri);
});

it('creates an upload part with the fields that Android requires', async () => {
  expect(await devicePhotos.createUploadPart(PHOTO_URI)).toEqual({
    uri: PHOTO_URI,
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

it('shares a photo with its type for both platforms', async () => {
  await devicePhotos.sharePhoto(PHOTO_URI);

  expect(shareAsync).toHaveBeenCalledWith(PHOTO_URI, {
    mimeType: 'image/jpeg',
    UTI: 'public.jpeg',
  });
});
