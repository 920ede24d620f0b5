import type { Page } from '@playwright/test';

import { openPreference } from '../support/account';
import {
  generateIdeas,
  getLongRecipeFields,
  openIdea,
  overrideRecipeLanguage,
  rewriteRecipes,
  type SlotLabel,
} from '../support/ideas';
import { captureScreenshot } from '../support/screenshots';
import { openApp, pressButton, test } from '../support/test';

async function openNewRecipe(page: Page, slotLabel: SlotLabel) {
  await openApp(page, 'stocked');
  await generateIdeas(page);
  await openIdea(page, slotLabel);
}

async function scrollToText(page: Page, text: string) {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('ingredients, steps and the report sheet', async ({ page, context }) => {
  await openNewRecipe(page, 'Something new');
  await captureScreenshot(page, 'recipe-top');

  await page
    .getByRole('button', { name: /Missing$/ })
    .first()
    .click();
  await captureScreenshot(page, 'recipe-missing-ingredient');

  await pressButton(page, 'Close');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add missing to list');
  await scrollToText(page, 'On your list');
  await captureScreenshot(page, 'recipe-listed');

  await scrollToText(page, 'Report this recipe');
  await captureScreenshot(page, 'recipe-steps');

  await pressButton(page, 'Report this recipe');
  await captureScreenshot(page, 'recipe-report');

  await context.setOffline(true);
  await page.getByRole('radio').first().click();
  await pressButton(page, 'Send report');
  await captureScreenshot(page, 'recipe-report-offline');
});

test('Arabic', async ({ page }) => {
  await overrideRecipeLanguage(page, 'ar');
  await openNewRecipe(page, 'Quickest');
  await captureScreenshot(page, 'recipe-arabic');

  await scrollToText(page, 'Method');
  await captureScreenshot(page, 'recipe-arabic-steps');
});

test('an allergy that was set after the generation', async ({ page }) => {
  await openApp(page, 'stocked');
  await generateIdeas(page);
  await pressButton(page, 'Settings');
  await openPreference(page, 'Diet and allergies');
  await page.getByRole('checkbox', { name: 'Eggs' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await openIdea(page, 'Quickest');
  await captureScreenshot(page, 'recipe-allergy');
});

test('long content', async ({ page }) => {
  await rewriteRecipes(page, getLongRecipeFields);
  await openNewRecipe(page, 'Most filling');
  await captureScreenshot(page, 'recipe-long');

  await scrollToText(page, 'Onion');
  await captureScreenshot(page, 'recipe-long-ingredients');

  await page.getByRole('listitem').last().scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'recipe-long-steps');
});
