import { screen } from '@testing-library/react-native';

import { emitPhotoEvent, getStampText, openDishCamera, takeDishPhoto } from './support';
import { DISH_PHOTO_FORMAT } from '../../../src/domain/photoSizing';
import { CAMERA_PHOTO_URI } from '../../fakes/photos';
import { pressButton } from '../../renderApp';

const STAMP_TEXTS = ['Chicken curry', '9 January 2027', 'Threepot'];

describe('stamp', () => {
  it.each(STAMP_TEXTS)('acceptance 11: has "%s", unaffected by the text size', async (text) => {
    await openDishCamera();

    await pressButton('Take photo');

    expect(getStampText(text)).toHaveProp('allowFontScaling', false);
  });

  it('takes the direction of the recipe language', async () => {
    await openDishCamera({ language: 'ar' });

    await pressButton('Take photo');

    expect(getStampText('Chicken curry')).toHaveStyle({ writingDirection: 'rtl' });
  });

  it('is applied to a 4:5 photo', async () => {
    const { photos } = await openDishCamera();

    await pressButton('Take photo');

    expect(photos.convertPhoto).toHaveBeenCalledWith(CAMERA_PHOTO_URI, DISH_PHOTO_FORMAT);
  });

  it('is not captured before the photo is displayed', async () => {
    const { photos } = await openDishCamera();

    await pressButton('Take photo');

    expect(photos.captureView).not.toHaveBeenCalled();
  });

  it('is captured once when the photo is displayed twice', async () => {
    const { photos } = await openDishCamera();
    photos.captureView.mockReturnValue(new Promise(() => {}));
    await takeDishPhoto();

    await emitPhotoEvent('display');

    expect(photos.captureView).toHaveBeenCalledTimes(1);
  });
});

describe('Share', () => {
  it('acceptance 11: shares the stamped file', async () => {
    const { photos } = await openDishCamera();
    await takeDishPhoto();

    await pressButton('Share');

    expect(photos.sharePhoto).toHaveBeenCalledWith(expect.stringContaining('/stamped-'));
  });

  it('is disabled until the stamped file exists', async () => {
    await openDishCamera();

    await pressButton('Take photo');

    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  it('shows an error when the share sheet fails', async () => {
    const { photos } = await openDishCamera();
    photos.sharePhoto.mockRejectedValue(new Error('Native failure'));
    await takeDishPhoto();

    await pressButton('Share');

    expect(screen.getByText(/We couldn’t open sharing/)).toBeOnTheScreen();
  });
});
