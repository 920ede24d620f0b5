import { API_URL } from '../support/addresses';
import {
  generateIdeas,
  getLongRecipeFields,
  overrideRecipeLanguage,
  pressIdeaAction,
  rewriteRecipes,
} from '../support/ideas';
import { captureScreenshot } from '../support/screenshots';
import { expect, openApp, openTab, pressButton, test } from '../support/test';

test('an empty pantry', async ({ page }) => {
  await openApp(page, 'new');
  await pressButton(page, 'Agree and open my kitchen');
  await openTab(page, 'Ideas');
  await captureScreenshot(page, 'ideas-empty-kitchen');
});

test('cards, Save and Skip', async ({ page }) => {
  await openApp(page, 'stocked');
  await openTab(page, 'Ideas');
  await captureScreenshot(page, 'ideas-empty');

  await generateIdeas(page);
  await captureScreenshot(page, 'ideas-cards');

  await pressIdeaAction(page, 'Most filling', 'Save');
  await pressIdeaAction(page, 'Quickest', 'Skip');
  await captureScreenshot(page, 'ideas-skipped');

  await page.getByRole('alert').click();
  await pressIdeaAction(page, 'Most filling', 'Skip');
  await pressIdeaAction(page, 'Something new', 'Skip');
  await page.getByRole('alert').click();
  await captureScreenshot(page, 'ideas-all-skipped');
});

test('earlier generations, offline', async ({ page, context }) => {
  await openApp(page, 'subscriber');
  for (let index = 0; index < 3; index += 1) await generateIdeas(page);
  const oldestGeneration = page.getByRole('button', { expanded: false }).last();
  await oldestGeneration.scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'ideas-earlier');

  await context.setOffline(true);
  await oldestGeneration.click();
  await captureScreenshot(page, 'ideas-earlier-expanded');

  await pressButton(page, 'Get 3 different ideas');
  await captureScreenshot(page, 'ideas-offline');
});

test('stale leftovers and the waiting state', async ({ page }) => {
  await page.route(`${API_URL}/generations`, () => {});
  await openApp(page, 'stale');
  await pressButton(page, 'Get 3 ideas');
  await page.getByRole('radio', { name: /^Keep/ }).first().click();
  await captureScreenshot(page, 'ideas-stale-leftovers');

  await page
    .getByRole('radio', { name: /^Remove/ })
    .last()
    .click();
  await pressButton(page, 'Continue');
  await captureScreenshot(page, 'ideas-waiting');
});

test('a failed first generation', async ({ page }) => {
  await openApp(page, 'failing');
  await pressButton(page, 'Get 3 ideas');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot(page, 'ideas-failed');
});

test('a failed later generation', async ({ page }) => {
  await openApp(page, 'stocked');
  await generateIdeas(page);
  await page.route(`${API_URL}/generations`, (route) => route.abort());
  await pressButton(page, 'Get 3 different ideas');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot(page, 'ideas-failed-with-cards');
});

test('Arabic and long content', async ({ page }) => {
  await openApp(page, 'subscriber');
  await overrideRecipeLanguage(page, 'ar');
  await generateIdeas(page);
  await captureScreenshot(page, 'ideas-arabic');

  await page.unrouteAll();
  await rewriteRecipes(page, getLongRecipeFields);
  await generateIdeas(page);
  await captureScreenshot(page, 'ideas-long');
});
