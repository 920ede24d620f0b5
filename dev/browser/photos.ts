import type { DishPhoto, Photos } from '../../src/services/photos';

function getStorageKey(userId: string, fileName = ''): string {
  return `dish-photos/${userId}/${fileName}`;
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function convertToDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps dish photos in `localStorage`, and shares a photo by downloading it. */
export function createBrowserPhotos(devicePhotos: Photos): Photos {
  return {
    ...devicePhotos,
    createUploadPart: fetchBlob,
    deleteTemporaryPhotos: async () => {},
    async saveDishPhoto(userId, fileName, { unstampedUri, stampedBase64 }) {
      const dishPhoto: DishPhoto = {
        unstampedUri: await convertToDataUri(await fetchBlob(unstampedUri)),
        stampedUri: `data:image/jpeg;base64,${stampedBase64}`,
      };
      localStorage.setItem(getStorageKey(userId, fileName), JSON.stringify(dishPhoto));
    },
    findDishPhoto: (userId, fileName) =>
      JSON.parse(localStorage.getItem(getStorageKey(userId, fileName)) ?? 'null'),
    deleteDishPhoto: async (userId, fileName) =>
      localStorage.removeItem(getStorageKey(userId, fileName)),
    async deleteDishPhotos(userId) {
      Object.keys(localStorage)
        .filter((key) => key.startsWith(getStorageKey(userId)))
        .forEach((key) => localStorage.removeItem(key));
    },
    async sharePhoto(uri) {
      Object.assign(document.createElement('a'), { href: uri, download: 'threepot.jpg' }).click();
    },
  };
}
