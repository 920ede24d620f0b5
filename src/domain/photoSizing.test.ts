import { calculateStampSize, fitAspectRatio } from './photoSizing';

describe('fitAspectRatio', () => {
  it.each([
    { width: 400, height: 900, expectedSize: { width: 400, height: 500 } },
    { width: 400, height: 250, expectedSize: { width: 200, height: 250 } },
  ])('fits 4:5 in $width × $height', ({ expectedSize, ...bounds }) => {
    expect(fitAspectRatio(bounds, 4 / 5)).toEqual(expectedSize);
  });
});

describe('calculateStampSize', () => {
  it.each([1, 1.33, 1.5, 2, 2.625, 2.75, 3, 3.5, 4])(
    'is 1080 to 1084 px wide at pixel ratio %d',
    (pixelRatio) => {
      const widthPx = calculateStampSize(pixelRatio).width * pixelRatio;

      expect(widthPx).toBeGreaterThanOrEqual(1080);
      expect(widthPx).toBeLessThanOrEqual(1084);
    },
  );
});
