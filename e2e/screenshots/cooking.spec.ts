import type { Page } from '@playwright/test';

import { advanceToLastStep, startCooking } from '../support/cooking';
import { getLongRecipeFields, overrideRecipeLanguage, rewriteRecipes } from '../support/ideas';
import { captureScreenshot } from '../support/screenshots';
import { openApp, pressButton, test } from '../support/test';

/** Headless Chromium has no speech engine. This one never finishes an utterance. */
async function installVoices(page: Page, languageTags: string[]) {
  await page.addInitScript((tags) => {
    speechSynthesis.getVoices = () =>
      tags.map((lang) => ({ lang, voiceURI: lang }) as SpeechSynthesisVoice);
    speechSynthesis.speak = () => {};
    Object.defineProperty(SpeechSynthesisUtterance.prototype, 'voice', { writable: true });
  }, languageTags);
}

test('cooking a recipe', async ({ page }) => {
  await installVoices(page, ['en-ZA']);
  await openApp(page, 'stocked');
  await startCooking(page);
  await captureScreenshot(page, 'cooking-first-step');

  await pressButton(page, 'Next');
  await pressButton(page, 'Read all');
  await captureScreenshot(page, 'cooking-reading');

  await pressButton(page, 'Ingredients');
  await captureScreenshot(page, 'cooking-ingredients');
  await page.keyboard.press('Escape');

  await advanceToLastStep(page);
  await captureScreenshot(page, 'cooking-last-step');

  await pressButton(page, 'I cooked this');
  await page.getByRole('checkbox').first().click();
  await captureScreenshot(page, 'cooking-finished');
});

test('an Arabic recipe without an Arabic voice', async ({ page }) => {
  await installVoices(page, ['en-ZA']);
  await overrideRecipeLanguage(page, 'ar');
  await openApp(page, 'stocked');
  await startCooking(page);
  await pressButton(page, 'Read this step');
  await captureScreenshot(page, 'cooking-arabic');
});

test('a long recipe without a usable voice', async ({ page }) => {
  await installVoices(page, ['ja-JP']);
  await rewriteRecipes(page, (recipe) => ({
    ...getLongRecipeFields(recipe),
    steps: Array(30).fill(recipe.steps.join(' ')),
  }));
  await openApp(page, 'stocked');
  await startCooking(page);
  await pressButton(page, 'Read all');
  await captureScreenshot(page, 'cooking-long');
});
