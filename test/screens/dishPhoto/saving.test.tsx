import { screen } from '@testing-library/react-native';

import { createCookEvent, createRecipe, TEST_CREDENTIALS } from '../../factories';
import { getConvertedPhotoUri } from '../../fakes/photos';
import { pressButton } from '../../renderApp';
import type { TestServices } from '../../testServices';
import { renderAppWithSavedRecipe } from '../cooking/startCooking';
import { openRecipe } from '../openRecipe';
import { emitPhotoEvent, openDishCamera, takeDishPhoto } from './support';

const SAVE_ERROR_TEXT = /We couldn’t save your photo/;

function getSavedSourceUris({ photos }: TestServices) {
  return [...photos.dishPhotos.values()].map(({ unstampedUri }) => unstampedUri);
}

describe('saving a dish photo', () => {
  it('links its file name to the cook event, without Share', async () => {
    const { photos, server } = await openDishCamera();

    await takeDishPhoto();

    const [{ photoFileName }] = server.getRecords('cookEvents');
    expect(photoFileName).toMatch(/^[\w-]{1,80}\.jpg$/);
    expect(photos.findDishPhoto(TEST_CREDENTIALS.userId, photoFileName!)).not.toBeNull();
  });

  it('finishes before the screen closes', async () => {
    const services = await openDishCamera();
    await pressButton('Take photo');
    await pressButton('Close');

    await emitPhotoEvent('display');

    expect(getSavedSourceUris(services)).toHaveLength(1);
    expect(screen.queryByText('Your dish')).toBeNull();
  });

  it('does not block a repeated Close', async () => {
    await openDishCamera();
    await pressButton('Take photo');
    await pressButton('Close');

    await pressButton('Close');

    expect(screen.queryByText('Your dish')).toBeNull();
  });

  it.each(['captureView', 'saveDishPhoto'] as const)('reports a failed %s', async (method) => {
    const { photos } = await openDishCamera();
    photos[method].mockRejectedValue(new Error('Native failure'));

    await takeDishPhoto();

    expect(screen.getByText(SAVE_ERROR_TEXT)).toBeOnTheScreen();
  });

  it('reports a photo that cannot be displayed', async () => {
    await openDishCamera();
    await pressButton('Take photo');

    await emitPhotoEvent('error');

    expect(screen.getByText(SAVE_ERROR_TEXT)).toBeOnTheScreen();
  });

  it('retries with the same photo', async () => {
    const services = await openDishCamera();
    services.photos.saveDishPhoto.mockRejectedValueOnce(new Error('Disk full'));
    await takeDishPhoto();

    await pressButton('Try again');
    await emitPhotoEvent('display');

    expect(getSavedSourceUris(services)).toEqual([getConvertedPhotoUri(0)]);
  });
});

describe('Retake', () => {
  async function startRetake() {
    const services = await openDishCamera();
    await takeDishPhoto();
    await pressButton('Retake');
    return services;
  }

  it('replaces the earlier files', async () => {
    const services = await startRetake();

    await takeDishPhoto();

    expect(getSavedSourceUris(services)).toEqual([getConvertedPhotoUri(1)]);
  });

  it('keeps the earlier files when the save fails', async () => {
    const services = await startRetake();
    services.photos.saveDishPhoto.mockRejectedValue(new Error('Disk full'));

    await takeDishPhoto();

    expect(getSavedSourceUris(services)).toEqual([getConvertedPhotoUri(0)]);
  });

  it('returns to the earlier photo when the camera is closed', async () => {
    await startRetake();

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });
});

describe('the picture of a recipe', () => {
  it('is the latest photo whose file is on this phone', async () => {
    const recipe = createRecipe();
    const cookEvents = [
      { cookedAt: '2027-01-01T18:00:00Z', photoFileName: 'older.jpg' },
      { cookedAt: '2027-01-02T18:00:00Z', photoFileName: 'newer.jpg' },
      { cookedAt: '2027-01-03T18:00:00Z', photoFileName: 'other-phone.jpg' },
      { cookedAt: '2027-01-04T18:00:00Z', photoFileName: null },
    ].map((fields) => createCookEvent(recipe, fields));
    const { photos } = await renderAppWithSavedRecipe(recipe, { cookEvents });
    photos.addDishPhoto(TEST_CREDENTIALS.userId, 'older.jpg');
    const { unstampedUri } = photos.addDishPhoto(TEST_CREDENTIALS.userId, 'newer.jpg');

    await openRecipe(recipe.title);

    expect(screen.getByLabelText('Your photo of this dish')).toHaveProp('source', [
      { uri: unstampedUri },
    ]);
  });
});
