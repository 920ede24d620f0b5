import { Directory, File, Paths } from 'expo-file-system';

import type { DishPhotoFiles } from '../photos';

function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'dish-photos', userId);
}

function getFiles(userId: string, fileName: string): { unstamped: File; stamped: File } {
  const directory = getUserDirectory(userId);
  return {
    unstamped: new File(directory, fileName),
    stamped: new File(directory, `threepot-${fileName}`),
  };
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function deleteDishPhoto(userId: string, fileName: string): Promise<void> {
  Object.values(getFiles(userId, fileName)).forEach(deleteIfExists);
}

export const deviceDishPhotoFiles: DishPhotoFiles = {
  async saveDishPhoto(userId, fileName, { unstampedUri, stampedBase64 }) {
    const { unstamped, stamped } = getFiles(userId, fileName);
    getUserDirectory(userId).create({ intermediates: true, idempotent: true });
    try {
      stamped.write(stampedBase64, { encoding: 'base64' });
      // Last, so that a failed save can be retried from the same source.
      await new File(unstampedUri).move(unstamped);
    } catch (error) {
      await deleteDishPhoto(userId, fileName);
      throw error;
    }
  },
  findDishPhoto(userId, fileName) {
    const { unstamped, stamped } = getFiles(userId, fileName);
    return unstamped.exists ? { unstampedUri: unstamped.uri, stampedUri: stamped.uri } : null;
  },
  deleteDishPhoto,
  deleteDishPhotos: async (userId) => deleteIfExists(getUserDirectory(userId)),
};
