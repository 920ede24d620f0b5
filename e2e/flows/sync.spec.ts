import type { Browser, Page } from '@playwright/test';

import { addIngredients, getKitchenField } from '../support/kitchen';
import { expect, openApp, openAppWithCredentials, test } from '../support/test';

async function openOnTwoPhones(page: Page, browser: Browser) {
  const secondPage = await browser.newPage();
  await openAppWithCredentials(secondPage, await openApp(page, 'stocked'));
  await Promise.all([getKitchenField(page).waitFor(), getKitchenField(secondPage).waitFor()]);
  return secondPage;
}

test('an edit on one phone appears on another without any action there', async ({
  page,
  browser,
}) => {
  await using secondPage = await openOnTwoPhones(page, browser);

  await addIngredients(page, '3 mangoes');

  await expect(secondPage.getByRole('button', { name: /^Mangoes/ })).toBeVisible();
});

test('an offline edit reaches another phone after reconnecting', async ({
  page,
  browser,
  context,
}) => {
  await using secondPage = await openOnTwoPhones(page, browser);
  await context.setOffline(true);
  await addIngredients(page, '3 mangoes');

  await context.setOffline(false);

  await expect(secondPage.getByRole('button', { name: /^Mangoes/ })).toBeVisible();
});
