import { generateIdeas, openIdea } from '../support/ideas';
import { addIngredients, createIngredientList, dragRowLeft, LONG_NAME } from '../support/kitchen';
import { captureScreenshot } from '../support/screenshots';
import { addShoppingItems, getShoppingField } from '../support/shopping';
import { openApp, openTab, pressButton, test } from '../support/test';

test('adding, editing and checking off', async ({ page }) => {
  await openApp(page, 'stocked');
  await openTab(page, 'Shopping');
  await captureScreenshot(page, 'shopping-empty');

  await getShoppingField(page).fill('2 lemons, brown bread, 2 l mil');
  await captureScreenshot(page, 'shopping-typing');

  await pressButton(page, 'Complete as milk');
  await pressButton(page, 'Add to list');
  await openTab(page, 'Kitchen');
  await generateIdeas(page);
  await openIdea(page, 'Most filling');
  await pressButton(page, 'Add missing to list');
  await page.getByRole('alert').click();
  await pressButton(page, 'Back');
  await openTab(page, 'Shopping');
  await captureScreenshot(page, 'shopping-list');

  await pressButton(page, 'Edit lemons');
  await captureScreenshot(page, 'shopping-edit');

  await pressButton(page, 'Close');
  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: 'Lemons' }).click();
  await captureScreenshot(page, 'shopping-checked-off-offline');

  await dragRowLeft(page, page.getByRole('checkbox', { name: 'Brown bread' }));
  await captureScreenshot(page, 'shopping-swipe');
});

test('long content and limits', async ({ page }) => {
  await openApp(page, 'stocked');
  await addIngredients(page, createIngredientList(188));
  await openTab(page, 'Shopping');
  await addShoppingItems(page, `2 mangoes\n3 jars ${LONG_NAME}\n${createIngredientList(198)}`);
  await captureScreenshot(page, 'shopping-long-content');

  await page.getByRole('checkbox', { name: 'Mangoes' }).click();
  await captureScreenshot(page, 'shopping-kitchen-full');

  await addShoppingItems(page, '2 l milk');
  await captureScreenshot(page, 'shopping-full');
});
