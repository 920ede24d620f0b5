import type { Page } from '@playwright/test';

import {
  addIngredients,
  createIngredientList,
  dragRowLeft,
  getKitchenField,
} from '../support/kitchen';
import { addShoppingItems } from '../support/shopping';
import { expect, openApp, openTab, pressButton, test } from '../support/test';

/** A merge scrolls the list to the merged row. */
async function createScrolledList(page: Page) {
  await addIngredients(page, createIngredientList(199));
  await addIngredients(page, '2 jars spice blend B150');
  await expect(page.getByRole('button', { name: /^Spice blend B150/ })).toBeInViewport();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, 'new');
  await pressButton(page, 'Agree and open my kitchen');
});

test('three taps lead from an empty kitchen to three ideas', async ({ page }) => {
  await getKitchenField(page).click();
  await page.keyboard.type('chicken, onion, rice');
  await pressButton(page, 'Add');
  await pressButton(page, 'Get 3 ideas');

  await expect(page.getByRole('button', { name: /^Open / })).toHaveCount(3);
});

test('the field keeps the focus between adds', async ({ page }) => {
  await getKitchenField(page).click();

  await page.keyboard.type('rice\neggs\n');

  await expect(page.getByText('2 items')).toBeVisible();
  await expect(getKitchenField(page)).toBeFocused();
});

test('an item added to a scrolled list is in the viewport', async ({ page }) => {
  await createScrolledList(page);

  await addIngredients(page, 'mangoes');

  await expect(page.getByRole('button', { name: /^Mangoes/ })).toBeInViewport({ ratio: 1 });
});

test('an item checked off on another tab is in the viewport on return', async ({ page }) => {
  await createScrolledList(page);
  await openTab(page, 'Shopping');
  await addShoppingItems(page, 'mangoes');
  await page.getByRole('checkbox', { name: 'Mangoes' }).click();

  await openTab(page, 'Kitchen');

  await expect(page.getByRole('button', { name: /^Mangoes/ })).toBeInViewport({ ratio: 1 });
});

test('a swiped row is back in position after Undo', async ({ page }) => {
  const row = page.getByRole('button', { name: /^Onion/ });
  await addIngredients(page, 'chicken, onion, rice');
  await dragRowLeft(page, row);
  await page.mouse.up();
  await expect(row).toBeHidden();

  await pressButton(page, 'Undo');

  await expect(row).toBeInViewport({ ratio: 1 });
});
