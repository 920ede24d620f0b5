import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getKitchenField } from '../support/kitchen';
import {
  DETECT_URL,
  openDishCamera,
  pickPhoto,
  setCameraSubject,
  shareDishPhoto,
  takePhoto,
} from '../support/photos';
import { addExifOrientation, createSamplePhoto, inspectPhoto } from '../support/samplePhotos';
import { expect, openApp, pressButton, test } from '../support/test';

const PORTRAIT = { width: 768, height: 1024 };
const LANDSCAPE = { width: 1024, height: 768 };

/** The stored quadrants are red and lime above blue and yellow. */
const EXIF_CASES = [
  { orientation: 1, topColors: ['red', 'lime'], uploadSize: PORTRAIT },
  { orientation: 2, topColors: ['lime', 'red'], uploadSize: PORTRAIT },
  { orientation: 3, topColors: ['yellow', 'blue'], uploadSize: PORTRAIT },
  { orientation: 4, topColors: ['blue', 'yellow'], uploadSize: PORTRAIT },
  { orientation: 5, topColors: ['red', 'blue'], uploadSize: LANDSCAPE },
  { orientation: 6, topColors: ['blue', 'red'], uploadSize: LANDSCAPE },
  { orientation: 7, topColors: ['yellow', 'lime'], uploadSize: LANDSCAPE },
  { orientation: 8, topColors: ['lime', 'yellow'], uploadSize: LANDSCAPE },
];

/** Returns the JPEG that the app sends for `jpeg`. */
async function uploadPhoto(page: Page, jpeg: Buffer) {
  const [request] = await Promise.all([page.waitForRequest(DETECT_URL), pickPhoto(page, jpeg)]);
  const body = request.postDataBuffer()!;
  return body.subarray(body.indexOf('ffd8', 0, 'hex'), body.lastIndexOf('ffd9', -1, 'hex') + 2);
}

test('four taps lead from the Kitchen, through a photo, to three ideas', async ({ page }) => {
  await openApp(page, 'stocked');

  await pressButton(page, 'Photograph ingredients');
  await takePhoto(page);
  await pressButton(page, /^Add \d to my kitchen$/);
  const generationRequest = page.waitForRequest('**/generations');
  await pressButton(page, 'Get 3 ideas');

  await expect(page.getByTestId('idea-card')).toHaveCount(3);
  expect((await generationRequest).postData()).toMatch(/bean stew/i);
});

test('a double tap on the add button does not reach Get 3 ideas beneath it', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, 'stocked');
  await pressButton(page, 'Photograph ingredients');
  await takePhoto(page);
  const addButton = page.getByRole('button', { name: /^Add \d to my kitchen$/ });
  const { x, y, width, height } = (await addButton.boundingBox())!;
  await page.clock.setFixedTime(Date.now());

  await page.mouse.click(x + width / 2, y + height - 10);
  await getKitchenField(page).waitFor();
  const generationRequest = page.waitForRequest('**/generations', { timeout: 3_000 });
  await page.mouse.click(x + width / 2, y + height - 10);

  await expect(generationRequest).rejects.toThrow(/Timeout/);
});

test('"Type them instead" focuses the Kitchen field', async ({ page, context }) => {
  await context.clearPermissions();
  await openApp(page, 'stocked');
  await pressButton(page, 'Photograph ingredients');

  await pressButton(page, 'Type them instead');

  await expect(getKitchenField(page)).toBeFocused();
});

test('a photo with any EXIF orientation is uploaded upright at 1024 px', async ({ page }) => {
  const jpeg = await createSamplePhoto(page, 'quadrants');
  // Chromium reports a multipart body only for an intercepted request.
  await page.route(DETECT_URL, (route) => route.continue());
  await openApp(page, 'stocked');
  await pressButton(page, 'Photograph ingredients');

  for (const { orientation, topColors, uploadSize } of EXIF_CASES) {
    await test.step(`orientation ${orientation}`, async () => {
      const uploadedJpeg = await uploadPhoto(page, addExifOrientation(jpeg, orientation));

      expect(await inspectPhoto(page, uploadedJpeg)).toEqual({ ...uploadSize, topColors });
      expect(uploadedJpeg.includes('Exif')).toBe(false);
      await pressButton(page, 'Take another photo');
    });
  }
});

test('a photo with any EXIF orientation is stamped upright', async ({ page }) => {
  const jpeg = await createSamplePhoto(page, 'quadrants');
  await openApp(page, 'stocked');
  await openDishCamera(page);

  for (const { orientation, topColors } of EXIF_CASES) {
    await test.step(`orientation ${orientation}`, async () => {
      await pickPhoto(page, addExifOrientation(jpeg, orientation));

      expect(await inspectPhoto(page, await shareDishPhoto(page))).toMatchObject({ topColors });
      await pressButton(page, 'Retake');
    });
  }
});

for (const deviceScaleFactor of [2, 3]) {
  test.describe(`at pixel ratio ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('acceptance 11: the shared image is 1080 × 1350', async ({ page }, testInfo) => {
      await setCameraSubject(page, 'dish');
      await openApp(page, 'stocked');
      await openDishCamera(page);
      await takePhoto(page);

      const stampedJpeg = await shareDishPhoto(page);

      await writeFile(testInfo.outputPath('stamped.jpg'), stampedJpeg);
      expect(await inspectPhoto(page, stampedJpeg)).toMatchObject({ width: 1080, height: 1350 });
    });
  });
}

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a dish cooked at 19:30 on 3 March is stamped 3 March', async ({ page }) => {
    // A cook event takes the server's time. In a past year, no stocked leftover is stale.
    await page.route('**/sync', async (route) => {
      const response = await route.fetch();
      const serverTime = new Date('2024-03-03T19:30:00-08:00').toISOString();
      await route.fulfill({ response, json: { ...(await response.json()), serverTime } });
    });
    await openApp(page, 'stocked');
    await openDishCamera(page);
    const stampText = page.waitForFunction(
      () => document.querySelector('[data-testid="stamp-canvas"]')?.textContent,
    );

    await takePhoto(page);

    expect(await (await stampText).jsonValue()).toMatch(/^3 March 2024/);
  });
});
