import type { Page } from '@playwright/test';

import type { ErrorCode } from '../../src/api/generated';
import { addIngredients, createIngredientList } from '../support/kitchen';
import {
  DETECT_URL,
  pickPhoto,
  rejectCameraRequests,
  setCameraSubject,
  takePhoto,
} from '../support/photos';
import { createSamplePhoto } from '../support/samplePhotos';
import { captureScreenshot } from '../support/screenshots';
import { expect, openApp, pressButton, test } from '../support/test';

const STOCKED_ITEM_COUNT = 12;

async function captureState(page: Page, state: string, expectedText: string | RegExp) {
  await expect(page.getByText(expectedText).first()).toBeVisible();
  await captureScreenshot(page, `photo-${state}`);
}

async function failNextDetection(page: Page, status: number, code: ErrorCode) {
  const response = { status, json: { code, message: code } };
  await page.route(DETECT_URL, (route) => route.fulfill(response), { times: 1 });
}

test.beforeEach(({ page }) => setCameraSubject(page, 'fridge'));

test('camera and review', async ({ page }) => {
  await openApp(page, 'stocked');
  await pressButton(page, 'Photograph ingredients');
  await captureState(page, 'camera', 'Frame your fridge');
  await takePhoto(page);
  await captureState(page, 'review', 'things found');
  await pressButton(page, /^Edit tomatoes/i);
  await captureState(page, 'review-edit', 'Edit ingredient');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Add something we missed');
  await page.getByRole('textbox', { name: 'Name' }).fill('Mrs Ball’s chutney');
  await captureState(page, 'review-add', 'Quantity');
  await pressButton(page, 'Save');

  await failNextDetection(page, 502, 'detection_failed');
  await pressButton(page, 'Take another photo');
  await pickPhoto(page, await createSamplePhoto(page, 'dish'));
  await captureState(page, 'review-second-failed', 'Try that photo again');
  await pressButton(page, 'Try that photo again');
  await captureState(page, 'review-two-photos', 'things found');
  await pressButton(page, 'Close');
  await captureState(page, 'review-discard', 'Leave this review?');
});

test('detection in progress and its failures', async ({ page, context }) => {
  await openApp(page, 'stocked');
  await pressButton(page, 'Photograph ingredients');
  await pressButton(page, 'Turn the torch on');
  await pickPhoto(page, Buffer.from('not an image'));
  await captureState(page, 'unreadable', 'We couldn’t open that photo');
  await page.getByRole('alert').click();
  await pickPhoto(page, await createSamplePhoto(page, 'wall'));
  await captureState(page, 'nothing-recognised', 'No ingredients recognised');

  await pressButton(page, 'Take another photo');
  await page.route(DETECT_URL, () => {}, { times: 1 });
  await takePhoto(page);
  await captureState(page, 'detecting', 'Spotting your ingredients');
  await pressButton(page, 'Cancel');

  // A phone has its illustrations offline too.
  await page.route('**/assets/**', async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await context.setOffline(true);
  await takePhoto(page);
  await captureState(page, 'offline', 'Your photo is still here');
  await context.setOffline(false);
  await page.route(DETECT_URL, (route) => route.abort('timedout'), { times: 1 });
  await pressButton(page, 'Try again');
  await captureState(page, 'timeout', 'That took too long');
  await failNextDetection(page, 502, 'detection_failed');
  await pressButton(page, 'Try again');
  await captureState(page, 'server-error', 'That didn’t work');
  await failNextDetection(page, 429, 'detection_limit_reached');
  await pressButton(page, 'Try again');
  await captureState(page, 'daily-limit', 'You’ve used today’s photos');
});

test('long names and a full kitchen', async ({ page }) => {
  const items = [
    ['Sun-dried tomatoes in olive oil with basil and wild rosemary', 'sun-dried tomatoes'],
    ['جبنة بيضاء قليلة الدسم', 'feta'],
    ['Rindfleischeintopfresteverwertungsauflaufformportion', 'beef stew'],
    ...['mango', 'honey', 'lemons', 'prawns', 'peanuts', 'grapes'].map((name) => [name, name]),
  ].map(([name, englishName], index) => ({
    name,
    englishName,
    quantityText: index === 0 ? 'about two thirds of a large jar, and one that is unopened' : '1',
    isLeftover: index === 2,
  }));
  await page.route(DETECT_URL, (route) => route.fulfill({ json: { items } }));
  await openApp(page, 'stocked');
  await addIngredients(page, createIngredientList(199 - STOCKED_ITEM_COUNT));
  await page.getByRole('alert').click();
  await pressButton(page, 'Photograph ingredients');
  await takePhoto(page);
  await captureState(page, 'review-long', '9 things found');
  await pressButton(page, 'Add 9 to my kitchen');
  await captureState(page, 'review-kitchen-full', '8 things not added');
});

test('no usable camera', async ({ page, context }) => {
  await context.clearPermissions();
  await openApp(page, 'stocked');
  await rejectCameraRequests(page);
  await pressButton(page, 'Photograph ingredients');
  await captureState(page, 'permission-request', 'Your phone will ask you next');
  await pressButton(page, 'Continue');
  await captureState(page, 'permission-denied', 'Open settings');
  await pressButton(page, 'Close');
  await context.grantPermissions(['camera']);
  await pressButton(page, 'Photograph ingredients');
  await captureState(page, 'no-camera', 'The camera won’t start');
});

test('no AI consent', async ({ page }) => {
  await page.route('**/sync', async (route) => {
    const response = await route.fetch();
    const json = JSON.parse(await response.text(), (key, value) => key !== 'hasAiConsent' && value);
    await route.fulfill({ response, json });
  });
  await openApp(page, 'stocked');
  await pressButton(page, 'Photograph ingredients');
  await captureState(page, 'consent', 'Turn AI back on?');
});
