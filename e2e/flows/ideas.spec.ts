import { API_URL } from '../support/addresses';
import { generateIdeas, getLongRecipeFields, openIdea, rewriteRecipes } from '../support/ideas';
import { expect, openApp, openTab, pressButton, test } from '../support/test';

test('checking off both missing ingredients raises the have-share to 100%', async ({ page }) => {
  await openApp(page, 'stocked');
  await generateIdeas(page);
  await openIdea(page, 'Most filling');
  await expect(page.getByText('You have 7 of 9 · 78%')).toBeVisible();
  await pressButton(page, 'Add missing to list');
  await pressButton(page, 'Back');

  await openTab(page, 'Shopping');
  await page.getByRole('checkbox', { name: 'Garlic' }).click();
  await page.getByRole('checkbox', { name: 'Curry powder' }).click();

  await openTab(page, 'Ideas');
  await openIdea(page, 'Most filling');
  await expect(page.getByText('You have 9 of 9 · 100%')).toBeVisible();
});

test('a generation whose response is lost appears and counts once', async ({ page }) => {
  // Without live updates, only the app's own sync can deliver the recipes.
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.route(`${API_URL}/generations`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await openApp(page, 'stocked');

  await generateIdeas(page);

  await expect(page.getByText('2 rounds left')).toBeVisible();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the safety notice needs no scrolling under the longest title', async ({ page }) => {
    await rewriteRecipes(page, getLongRecipeFields);
    await openApp(page, 'stocked');
    await generateIdeas(page);

    await openIdea(page, 'Most filling');

    await expect(page.getByText('Written by AI')).toBeInViewport({ ratio: 1 });
  });
});
