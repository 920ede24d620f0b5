import { deviceDishPhotoFiles as files } from './dishPhotoFiles';
import { entries } from '../../../test/fakes/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/fakes/expoFileSystem'));

const CONTENT = { unstampedUri: 'file:///cache/photo.jpg', stampedBase64: btoa('stamped') };

function savePhoto(userId: string, fileName: string) {
  entries.set(CONTENT.unstampedUri, 'unstamped');
  return files.saveDishPhoto(userId, fileName, CONTENT);
}

function listFileUris() {
  return [...entries.keys()].filter((uri) => entries.get(uri) !== null).sort();
}

beforeEach(() => entries.clear());

it('finds both copies of a saved photo by its file name', async () => {
  await savePhoto('user-1', 'a.jpg');

  const { stampedUri, unstampedUri } = files.findDishPhoto('user-1', 'a.jpg')!;

  expect([entries.get(stampedUri), entries.get(unstampedUri)]).toEqual(['stamped', 'unstamped']);
});

it('does not find the photo of another user', async () => {
  await savePhoto('user-1', 'a.jpg');

  expect(files.findDishPhoto('user-2', 'a.jpg')).toBeNull();
});

it('leaves no file when a save fails', async () => {
  await expect(files.saveDishPhoto('user-1', 'a.jpg', CONTENT)).rejects.toThrow('does not exist');

  expect(listFileUris()).toEqual([]);
});

it('deletes both copies of one photo', async () => {
  await savePhoto('user-1', 'a.jpg');
  await savePhoto('user-1', 'b.jpg');

  await files.deleteDishPhoto('user-1', 'a.jpg');

  expect(listFileUris()).toEqual([
    'file:///documents/dish-photos/user-1/b.jpg',
    'file:///documents/dish-photos/user-1/threepot-b.jpg',
  ]);
});

it('deletes the directory of one user', async () => {
  await savePhoto('user-1', 'a.jpg');
  const expectedEntries = new Map(entries);
  await savePhoto('user-2', 'b.jpg');

  await files.deleteDishPhotos('user-2');

  expect(entries).toEqual(expectedEntries);
});

it('accepts the deletion of a user without photos', async () => {
  await expect(files.deleteDishPhotos('user-1')).resolves.toBeUndefined();
});
