import { API_URL } from '../support/addresses';
import { addIngredients, getKitchenField } from '../support/kitchen';
import { captureScreenshot } from '../support/screenshots';
import { openApp, pressButton, test } from '../support/test';

const SYNC_URL = `${API_URL}/sync`;

test('the first sync', async ({ page }) => {
  await page.route(SYNC_URL, () => {});
  await openApp(page, 'stocked');
  await captureScreenshot(page, 'sync-first-loading');

  await page.route(SYNC_URL, (route) => route.abort());
  await page.reload();
  await captureScreenshot(page, 'sync-first-failed');
});

test('edits that are not synced or not saved', async ({ page }) => {
  await openApp(page, 'stocked');
  await getKitchenField(page).waitFor();
  await page.route(SYNC_URL, (route) => route.abort());
  await addIngredients(page, '3 mangoes');
  await captureScreenshot(page, 'sync-pending');

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage is full');
    };
  });
  await addIngredients(page, '2 pears');
  await captureScreenshot(page, 'sync-storage-full');
});

test('a render error', async ({ page }) => {
  await openApp(page, 'subscriber');
  await getKitchenField(page).waitFor();
  // Settings formats the plan's reset date while it renders.
  await page.evaluate(() => Reflect.deleteProperty(Date.prototype, 'toLocaleDateString'));
  await pressButton(page, 'Settings');
  await captureScreenshot(page, 'recovery');
});
