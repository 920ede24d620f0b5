import { enterSearchQuery, openPreference } from '../support/account';
import { API_URL } from '../support/addresses';
import { captureScreenshot } from '../support/screenshots';
import { openApp, pressButton, test } from '../support/test';

test('preference sheets', async ({ page }) => {
  await openApp(page, 'subscriber');
  await pressButton(page, 'Settings');
  await captureScreenshot(page, 'settings-subscriber');

  await openPreference(page, 'Country');
  await captureScreenshot(page, 'settings-country');
  await enterSearchQuery(page, 'UK');
  await captureScreenshot(page, 'settings-country-search');
  await enterSearchQuery(page, 'Narnia');
  await captureScreenshot(page, 'settings-country-no-match');
  await pressButton(page, 'Close');

  await openPreference(page, 'Recipe language');
  await enterSearchQuery(page, 'zulu');
  await captureScreenshot(page, 'settings-language');
  await pressButton(page, 'Done');

  await openPreference(page, 'Diet and allergies');
  await page.getByRole('checkbox', { name: 'Peanuts' }).click();
  await captureScreenshot(page, 'settings-diet');
  await pressButton(page, 'Done');

  await openPreference(page, 'Servings');
  await pressButton(page, 'Fewer servings');
  await captureScreenshot(page, 'settings-servings');
  await pressButton(page, 'Done');

  await openPreference(page, 'Reading speed');
  await captureScreenshot(page, 'settings-reading-speed');
  await pressButton(page, 'Faster');
  await captureScreenshot(page, 'settings-reading-speed-no-voice');
});

test('sign-out and deletion on the free plan', async ({ page, context }) => {
  await openApp(page, 'stocked');
  await pressButton(page, 'Settings');
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'settings-free');

  await pressButton(page, 'Delete account');
  await captureScreenshot(page, 'settings-delete');
  await context.setOffline(true);
  await pressButton(page, 'Delete everything');
  await captureScreenshot(page, 'settings-delete-offline');
  await pressButton(page, 'Keep my account');

  await openPreference(page, 'Servings');
  await pressButton(page, 'More servings');
  await pressButton(page, 'Done');
  await pressButton(page, 'Sign out');
  await captureScreenshot(page, 'settings-sign-out');
  await pressButton(page, 'Sign me out');
  await captureScreenshot(page, 'settings-sign-out-unsynced');
});

test('deletion on a paid plan', async ({ page }) => {
  await openApp(page, 'subscriber');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await captureScreenshot(page, 'settings-delete-subscriber');

  await page.route(`${API_URL}/account`, (route) => route.abort());
  await pressButton(page, 'Delete everything');
  await captureScreenshot(page, 'settings-delete-failed');
});

test('Privacy', async ({ page }) => {
  await openApp(page, 'stocked');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Privacy and terms');
  await captureScreenshot(page, 'privacy-consent-given');

  await page.getByRole('switch').click();
  await captureScreenshot(page, 'privacy-consent-withdrawn');

  await page.getByText(/^Icons: /).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'privacy-credits');
});
