import { ImageManipulator } from 'expo-image-manipulator';

import { convertPhoto, deleteTemporaryPhotos } from './photoConversion';
import { entries } from '../../../test/fakes/expoFileSystem';
import { DISH_PHOTO_FORMAT, INGREDIENT_PHOTO_FORMAT } from '../../domain/photoSizing';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/fakes/expoFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///cache/source.heic';
const RESULT_URI = 'file:///cache/result.jpg';

/** `width` and `height` are those of the decoded image, to which the EXIF orientation is applied. */
function mockDecodedImage(width: number, height: number) {
  let size = { width, height };
  const saveImage = jest.fn();
  const context = {
    crop: jest.fn((rectangle) => (size = rectangle)),
    resize: (newSize: typeof size) => (size = newSize),
    release: jest.fn(),
    async renderAsync() {
      const renderedSize = { width: size.width, height: size.height };
      async function saveAsync({ format }: { format: string }) {
        saveImage({ ...renderedSize, format });
        entries.set(RESULT_URI, 'result');
        return { uri: RESULT_URI };
      }
      return { ...renderedSize, saveAsync, release: jest.fn() };
    },
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { context, saveImage };
}

beforeEach(() => entries.clear());

describe('convertPhoto', () => {
  it.each([
    ['landscape', 4032, 3024, 1024, 768],
    ['portrait', 3024, 4032, 768, 1024],
    ['square', 2000, 2000, 1024, 1024],
    ['one-pixel-high', 9000, 1, 1024, 1],
    ['already fitting', 1024, 700, 1024, 700],
    ['small', 480, 640, 480, 640],
  ])(
    'encodes a %s ingredient photo of %i × %i as a JPEG of %i × %i',
    async (_shape, sourceWidth, sourceHeight, width, height) => {
      const { saveImage } = mockDecodedImage(sourceWidth, sourceHeight);

      await convertPhoto(SOURCE_URI, INGREDIENT_PHOTO_FORMAT);

      expect(saveImage.mock.calls).toEqual([[{ width, height, format: 'jpeg' }]]);
    },
  );

  it.each([
    [4000, 3000, { originX: 800, originY: 0, width: 2400, height: 3000 }],
    [3000, 4000, { originX: 0, originY: 125, width: 3000, height: 3750 }],
  ])('crops a dish photo of %i × %i to its 4:5 centre', async (width, height, expectedCrop) => {
    const { context } = mockDecodedImage(width, height);

    await convertPhoto(SOURCE_URI, DISH_PHOTO_FORMAT);

    expect(context.crop).toHaveBeenCalledWith(expectedCrop);
  });

  it('scales a cropped dish photo to 1080 × 1350', async () => {
    const { saveImage } = mockDecodedImage(4032, 3024);

    await convertPhoto(SOURCE_URI, DISH_PHOTO_FORMAT);

    expect(saveImage).toHaveBeenCalledWith({ width: 1080, height: 1350, format: 'jpeg' });
  });

  it('returns the URI of the encoded file', async () => {
    mockDecodedImage(640, 480);

    expect(await convertPhoto(SOURCE_URI, INGREDIENT_PHOTO_FORMAT)).toBe(RESULT_URI);
  });
});

describe('deleteTemporaryPhotos', () => {
  const GALLERY_URI = 'file:///gallery/original.jpg';

  it.each([
    [SOURCE_URI, []],
    [GALLERY_URI, [GALLERY_URI]],
  ])('after converting %s leaves %j', async (sourceUri, expectedUris) => {
    entries.set(sourceUri, 'source');
    mockDecodedImage(640, 480);
    await convertPhoto(sourceUri, INGREDIENT_PHOTO_FORMAT);

    await deleteTemporaryPhotos();

    expect([...entries.keys()]).toEqual(expectedUris);
  });
});
