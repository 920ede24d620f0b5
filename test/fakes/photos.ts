import type { CameraViewProps } from 'expo-camera';
import { createElement, useEffect, useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';

import type { PhotoFormat } from '../../src/domain/photoSizing';
import type {
  CameraHandle,
  CameraPermission,
  DishPhotoContent,
  Photos,
} from '../../src/services/photos';

export const CAMERA_TEST_ID = 'camera';
export const CAMERA_PHOTO_URI = 'file:///cache/camera.jpg';
export const GALLERY_PHOTO_URI = 'file:///cache/gallery.heic';

export function getConvertedPhotoUri(index: number) {
  return `file:///cache/converted-${index}.jpg`;
}

function createCameraView(camera: CameraHandle) {
  return function FakeCameraView({ ref, ...props }: CameraViewProps & { ref: Ref<CameraHandle> }) {
    const { onCameraReady } = props;
    useImperativeHandle(ref, () => camera);
    useEffect(() => onCameraReady?.(), [onCameraReady]);
    return createElement(View, { ...props, testID: CAMERA_TEST_ID });
  };
}

export class FakePhotos implements Photos {
  permission: CameraPermission = { status: 'granted', canAskAgain: true };
  /** The keys have the form `userId/fileName`. */
  readonly dishPhotos = new Map<string, DishPhotoContent>();
  private conversionCount = 0;

  takePictureAsync = jest.fn(async () => ({ uri: CAMERA_PHOTO_URI }));
  CameraView = createCameraView(this);
  getCameraPermission = jest.fn(async () => this.permission);
  requestCameraPermission = jest.fn(async () => {
    this.permission = { status: 'granted', canAskAgain: true };
    return this.permission;
  });

  pickPhoto = jest.fn(async (): Promise<string | null> => GALLERY_PHOTO_URI);
  convertPhoto = jest.fn(async (_sourceUri: string, _format: PhotoFormat) =>
    getConvertedPhotoUri(this.conversionCount++),
  );
  deleteTemporaryPhotos = jest.fn(async () => {});
  createUploadPart = jest.fn(async (jpegUri: string) => new Blob([jpegUri]));
  captureView = jest.fn(async (_view: View) => 'c3RhbXBlZA==');
  sharePhoto = jest.fn(async (_jpegUri: string) => {});

  saveDishPhoto = jest.fn(async (userId: string, fileName: string, content: DishPhotoContent) => {
    this.dishPhotos.set(`${userId}/${fileName}`, content);
  });
  deleteDishPhoto = jest.fn(async (userId: string, fileName: string) => {
    this.dishPhotos.delete(`${userId}/${fileName}`);
  });
  deleteDishPhotos = jest.fn(async (_userId: string) => {});

  findDishPhoto(userId: string, fileName: string) {
    if (!this.dishPhotos.has(`${userId}/${fileName}`)) return null;
    return {
      unstampedUri: `file:///documents/${fileName}`,
      stampedUri: `file:///documents/stamped-${fileName}`,
    };
  }

  /** Puts a photo on the phone, as if it had been taken earlier. */
  addDishPhoto(userId: string, fileName: string) {
    this.dishPhotos.set(`${userId}/${fileName}`, { unstampedUri: '', stampedBase64: '' });
    return this.findDishPhoto(userId, fileName)!;
  }
}
