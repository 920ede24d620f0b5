import {
  addIngredients,
  createIngredientList,
  dragRowLeft,
  getKitchenField,
} from '../support/kitchen';
import { expect, openApp, pressButton, test } from '../support/test';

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
  await addIngredients(page, createIngredientList(199));
  await addIngredients(page, '2 jars spice blend B150');
  await expect(page.getByRole('button', { name: /^Spice blend B150/ })).toBeInViewport();

  await addIngredients(page, 'mangoes');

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
