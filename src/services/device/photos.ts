import { Camera, CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { Photos } from '../photos';
import { deviceDishPhotoFiles } from './dishPhotoFiles';
import { convertPhoto, deleteTemporaryPhotos, JPEG_QUALITY } from './photoConversion';

const JPEG_MIME_TYPE = 'image/jpeg';

export const devicePhotos: Photos = {
  ...deviceDishPhotoFiles,
  CameraView,
  getCameraPermission: Camera.getCameraPermissionsAsync,
  requestCameraPermission: Camera.requestCameraPermissionsAsync,
  async pickPhoto() {
    // The system's picker needs no permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0]?.uri ?? null;
  },
  convertPhoto,
  deleteTemporaryPhotos,
  createUploadPart: async (uri) => ({ uri, name: 'photo.jpg', type: JPEG_MIME_TYPE }),
  // No width option: iOS reads it as points and Android as pixels, and Android only stretches.
  captureView: (view) =>
    captureRef(view, { format: 'jpg', quality: JPEG_QUALITY, result: 'base64' }),
  sharePhoto: (uri) => shareAsync(uri, { mimeType: JPEG_MIME_TYPE, UTI: 'public.jpeg' }),
};
