import type { Page } from '@playwright/test';

import {
  generateIdeas,
  getLongRecipeFields,
  overrideRecipeLanguage,
  pressIdeaAction,
  rewriteRecipes,
} from '../support/ideas';
import { openDishCamera, setCameraSubject, takePhoto } from '../support/photos';
import { captureScreenshot } from '../support/screenshots';
import { expect, openApp, openTab, test } from '../support/test';

async function saveAndSkipNewIdeas(page: Page) {
  await generateIdeas(page);
  await pressIdeaAction(page, 'Something new', 'Save');
  await pressIdeaAction(page, 'Quickest', 'Save');
  await pressIdeaAction(page, 'Most filling', 'Save');
  await pressIdeaAction(page, 'Most filling', 'Skip');
  await page.getByRole('alert').click();
}

test('empty states', async ({ page }) => {
  await openApp(page, 'stocked');
  await openTab(page, 'Saved');
  await captureScreenshot(page, 'saved-empty');

  await page.getByRole('tab', { name: 'Skipped' }).click();
  await captureScreenshot(page, 'saved-skipped-empty');
});

test('the grid, search and skipped dishes', async ({ page }) => {
  await openApp(page, 'subscriber');
  await saveAndSkipNewIdeas(page);
  await saveAndSkipNewIdeas(page);
  await openTab(page, 'Saved');
  await captureScreenshot(page, 'saved-recipes');

  const searchField = page.getByRole('textbox', { name: 'Search your recipes' });
  await searchField.fill('egg');
  await captureScreenshot(page, 'saved-search');

  await searchField.fill('sushi');
  await captureScreenshot(page, 'saved-no-match');

  await page.getByRole('tab', { name: 'Skipped' }).click();
  await captureScreenshot(page, 'saved-skipped');
});

test('Arabic and long content', async ({ page }) => {
  await openApp(page, 'subscriber');
  await overrideRecipeLanguage(page, 'ar');
  await saveAndSkipNewIdeas(page);
  await page.unrouteAll();
  await rewriteRecipes(page, getLongRecipeFields);
  await saveAndSkipNewIdeas(page);
  await openTab(page, 'Saved');
  await captureScreenshot(page, 'saved-long');

  await page.getByRole('tab', { name: 'Skipped' }).click();
  await captureScreenshot(page, 'saved-skipped-long');
});

test('a dish photo on Saved and Recipe', async ({ page }) => {
  await setCameraSubject(page, 'dish');
  await openApp(page, 'stocked');
  await openDishCamera(page);
  await takePhoto(page);
  await expect(page.getByRole('button', { name: 'Share' })).toBeEnabled();
  await page.reload();
  await openTab(page, 'Ideas');
  await pressIdeaAction(page, 'Quickest', 'Save');
  await pressIdeaAction(page, 'Most filling', 'Save');
  await openTab(page, 'Saved');
  await captureScreenshot(page, 'saved-photo');

  await page.getByRole('img', { name: 'Your photo of this dish' }).click();
  await captureScreenshot(page, 'recipe-photo');
});
