import type { CameraViewProps } from 'expo-camera';
import type { JSXElementConstructor, Ref } from 'react';
import type { View } from 'react-native';

import type { PhotoFormat } from '../domain/photoSizing';

export interface CameraPermission {
  status: 'undetermined' | 'granted' | 'denied';
  canAskAgain: boolean;
}

export interface CameraHandle {
  takePictureAsync(): Promise<{ uri: string }>;
}

/** React Native's `FormData` reads a file from its `uri`. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

export interface DishPhoto {
  unstampedUri: string;
  stampedUri: string;
}

export interface DishPhotoContent {
  /** A result of `convertPhoto`. A successful save consumes the file. */
  unstampedUri: string;
  stampedBase64: string;
}

/** Records hold a `fileName`, never a URI: an iOS update moves the app's directories. */
export interface DishPhotoFiles {
  /** Leaves no file behind when it rejects. */
  saveDishPhoto(userId: string, fileName: string, content: DishPhotoContent): Promise<void>;
  /** Returns null when the photo is not on this phone. */
  findDishPhoto(userId: string, fileName: string): DishPhoto | null;
  deleteDishPhoto(userId: string, fileName: string): Promise<void>;
  deleteDishPhotos(userId: string): Promise<void>;
}

/** The methods reject with the native modules' errors, which have no type. */
export interface Photos extends DishPhotoFiles {
  /** Holds the camera while it is mounted. */
  CameraView: JSXElementConstructor<CameraViewProps & { ref: Ref<CameraHandle> }>;
  getCameraPermission(): Promise<CameraPermission>;
  requestCameraPermission(): Promise<CameraPermission>;
  /** Opens the gallery. Returns the photo's URI, or null when the user cancels. */
  pickPhoto(): Promise<string | null>;
  /** Returns the URI of a temporary, upright JPEG without the source's metadata. */
  convertPhoto(sourceUri: string, format: PhotoFormat): Promise<string>;
  /** Deletes the cached sources and results of `convertPhoto`. */
  deleteTemporaryPhotos(): Promise<void>;
  createUploadPart(jpegUri: string): Promise<UploadPart>;
  /** Returns a Base64 JPEG of `view`, at the screen's pixel ratio. */
  captureView(view: View): Promise<string>;
  sharePhoto(jpegUri: string): Promise<void>;
}
