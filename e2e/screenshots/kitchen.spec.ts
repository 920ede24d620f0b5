import type { Page } from '@playwright/test';

import type { SyncRequest } from '../../src/api/generated';
import {
  addIngredients,
  createIngredientList,
  dragRowLeft,
  getKitchenField,
  LONG_NAME,
} from '../support/kitchen';
import { captureScreenshot } from '../support/screenshots';
import { expect, openApp, pressButton, test } from '../support/test';

async function rejectPantryChanges(page: Page) {
  await page.route('**/sync', async (route) => {
    const { sinceRevision, changes }: SyncRequest = route.request().postDataJSON();
    const rejections = (changes.pantryItems ?? []).map(({ id }) => ({
      id,
      reason: 'limit_reached',
    }));
    const response = await route.fetch({
      postData: { sinceRevision, changes: {} },
    });
    await route.fulfill({ response, json: { ...(await response.json()), rejections } });
  });
}

test('empty kitchen and typed entry', async ({ page }) => {
  await openApp(page, 'new');
  await pressButton(page, 'Agree and open my kitchen');
  await expect(getKitchenField(page)).toBeVisible();
  await captureScreenshot(page, 'kitchen-empty');

  await pressButton(page, 'Add eggs');
  await pressButton(page, 'Add onions');
  await captureScreenshot(page, 'kitchen-starters');

  await getKitchenField(page).fill('2 kg po');
  await captureScreenshot(page, 'kitchen-suggestions');

  await getKitchenField(page).fill('6 eggs, 1,5 kg mince, half a cabbage, leftover rice');
  await captureScreenshot(page, 'kitchen-preview');

  await getKitchenField(page).press('Enter');
  await captureScreenshot(page, 'kitchen-merged');
});

test('editing and deleting', async ({ page }) => {
  const firstRow = page.getByRole('button', { name: /Leftover/ });
  await openApp(page, 'stocked');
  await expect(firstRow).toBeVisible();
  await captureScreenshot(page, 'kitchen-stocked');

  await firstRow.click();
  await captureScreenshot(page, 'kitchen-edit');

  await page.getByRole('textbox', { name: 'Name' }).clear();
  await pressButton(page, 'Save');
  await captureScreenshot(page, 'kitchen-edit-error');

  await pressButton(page, 'Close');
  await captureScreenshot(page, 'kitchen-edit-discard');

  await pressButton(page, 'Discard');
  await dragRowLeft(page, firstRow);
  await captureScreenshot(page, 'kitchen-swipe');

  await page.context().setOffline(true);
  await page.mouse.up();
  await captureScreenshot(page, 'kitchen-deleted-offline');
});

test('paid plan and search', async ({ page }) => {
  await openApp(page, 'subscriber');
  await expect(getKitchenField(page)).toBeVisible();
  await captureScreenshot(page, 'kitchen-paid');

  await pressButton(page, 'Search your kitchen');
  await page.getByRole('textbox', { name: 'Search' }).fill('to');
  await captureScreenshot(page, 'kitchen-search');

  await page.getByRole('textbox', { name: 'Search' }).fill('saffron');
  await captureScreenshot(page, 'kitchen-search-empty');
});

test('long content and limits', async ({ page }) => {
  await openApp(page, 'exhausted');
  await expect(getKitchenField(page)).toBeVisible();
  await captureScreenshot(page, 'kitchen-exhausted');

  await addIngredients(page, `${LONG_NAME} in Durban`);
  await captureScreenshot(page, 'kitchen-name-too-long');

  await getKitchenField(page).fill(createIngredientList(186));
  await captureScreenshot(page, 'kitchen-pasted-list');

  await pressButton(page, 'Add');
  await addIngredients(page, `2 jars leftover ${LONG_NAME}\n٢ كيلو طماطم`);
  await page.getByRole('alert').click();
  await captureScreenshot(page, 'kitchen-long-content');

  await addIngredients(page, '2 mangoes, feta');
  await captureScreenshot(page, 'kitchen-full');
});

test('item rejected by the server', async ({ page }) => {
  await openApp(page, 'stocked');
  await rejectPantryChanges(page);
  await addIngredients(page, '2 mangoes');
  await expect(page.getByRole('img', { name: 'Only on this phone' })).toBeVisible();
  await captureScreenshot(page, 'kitchen-unsynced');
});
