import type { Page } from '@playwright/test';

import type { Recipe } from '../../src/domain/types';
import { getLongRecipeFields, rewriteRecipes } from '../support/ideas';
import {
  openDishCamera,
  rejectCameraRequests,
  setCameraSubject,
  takePhoto,
} from '../support/photos';
import { captureScreenshot } from '../support/screenshots';
import { expect, openApp, pressButton, test } from '../support/test';

const TITLE_VARIANTS: Record<string, (recipe: Recipe) => Partial<Recipe>> = {
  'long-title': getLongRecipeFields,
  arabic: () => ({ language: 'ar', title: 'كاري الدجاج على طريقة ديربان مع الأرز والسلطة' }),
};

async function capturePreview(page: Page, state: string) {
  await expect(page.getByRole('button', { name: 'Share' })).toBeEnabled();
  await captureScreenshot(page, `dish-${state}`);
}

test('permission', async ({ page, context }) => {
  await context.clearPermissions();
  await openApp(page, 'stocked');
  await rejectCameraRequests(page);
  await openDishCamera(page);
  await captureScreenshot(page, 'dish-permission-request');
  await pressButton(page, 'Continue');
  await captureScreenshot(page, 'dish-permission-denied');
});

test('camera, failed save and preview', async ({ page }) => {
  await setCameraSubject(page, 'dish');
  await openApp(page, 'stocked');
  await openDishCamera(page);
  await captureScreenshot(page, 'dish-camera');

  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (!key.startsWith('dish-photos/')) return setItem.call(this, key, value);
      Storage.prototype.setItem = setItem;
      throw new Error('Storage is full');
    };
  });
  await takePhoto(page);
  await expect(page.getByText('We couldn’t save your photo')).toBeVisible();
  await captureScreenshot(page, 'dish-save-failed');
  await pressButton(page, 'Try again');
  await capturePreview(page, 'preview');
});

for (const [state, getFields] of Object.entries(TITLE_VARIANTS)) {
  test(`stamp on a white photo: ${state}`, async ({ page }) => {
    await rewriteRecipes(page, getFields);
    await setCameraSubject(page, 'wall');
    await openApp(page, 'stocked');
    await openDishCamera(page);
    await takePhoto(page);
    await capturePreview(page, state);
  });
}
