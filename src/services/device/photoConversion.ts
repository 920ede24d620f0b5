import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { deleteIfExists } from './dishPhotoFiles';
import { calculateCenterCrop, limitLongEdge, type PhotoFormat } from '../../domain/photoSizing';

export const JPEG_QUALITY = 0.85;

const temporaryUris: string[] = [];

export async function convertPhoto(
  sourceUri: string,
  { maxLongEdge, aspectRatio }: PhotoFormat,
): Promise<string> {
  temporaryUris.push(sourceUri);
  const context = ImageManipulator.manipulate(sourceUri);
  // Decoding applies the EXIF orientation, which can swap the width and height that the file states.
  const uprightImage = await context.renderAsync();
  const crop = aspectRatio ? calculateCenterCrop(uprightImage, aspectRatio) : null;
  if (crop) context.crop(crop);
  context.resize(limitLongEdge(crop ?? uprightImage, maxLongEdge));
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  temporaryUris.push(uri);
  // A decoded 12 MP photo would otherwise hold 48 MB until the next garbage collection.
  [context, uprightImage, image].forEach((sharedObject) => sharedObject.release());
  return uri;
}

export async function deleteTemporaryPhotos(): Promise<void> {
  temporaryUris
    .splice(0)
    // A source outside the cache is not the app's copy.
    .filter((uri) => uri.startsWith(Paths.cache.uri))
    .forEach((uri) => deleteIfExists(new File(uri)));
}
