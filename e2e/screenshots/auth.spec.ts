import type { Page } from '@playwright/test';

import type { ErrorCode } from '../../src/api/generated';
import { enterSearchQuery, getCodeField, openPreference, submitEmail } from '../support/account';
import { API_URL } from '../support/addresses';
import { captureScreenshot } from '../support/screenshots';
import { expect, openApp, pressButton, test } from '../support/test';
import { createTestEmail } from '../support/testLogins';

async function rejectRequests(page: Page, path: string, status: number, code: ErrorCode) {
  await page.route(`${API_URL}${path}`, (route) =>
    route.fulfill({ status, json: { code, message: code } }),
  );
}

async function stallRequests(page: Page, path: string) {
  await page.route(`${API_URL}${path}`, () => {});
}

test('Welcome', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByText('No password needed.')).toBeVisible();
  await captureScreenshot(page, 'welcome-empty');

  await submitEmail(page, 'cook@example');
  await captureScreenshot(page, 'welcome-invalid');

  await context.setOffline(true);
  await submitEmail(page, 'cook@example.com');
  await captureScreenshot(page, 'welcome-offline');

  await context.setOffline(false);
  await stallRequests(page, '/auth/code');
  await pressButton(page, 'Send me a code');
  await captureScreenshot(page, 'welcome-sending');
});

for (const [state, errorCode] of [
  ['session-expired', 'unauthorized'],
  ['account-deleted', 'account_deleted'],
] as const) {
  test(`Welcome after ${errorCode}`, async ({ page }) => {
    await rejectRequests(page, '/sync', 401, errorCode);
    await openApp(page, 'new');
    await expect(page.getByText('No password needed.')).toBeVisible();
    await captureScreenshot(page, `welcome-${state}`);
  });
}

test('Code', async ({ page, context }) => {
  await page.clock.install();
  await page.goto('/');
  await submitEmail(page, createTestEmail('new'));
  await getCodeField(page).fill('482');
  await captureScreenshot(page, 'code-partial');

  await getCodeField(page).fill('482 913');
  await expect(page.getByText(/That code doesn’t match/)).toBeVisible();
  await captureScreenshot(page, 'code-wrong');

  await page.clock.fastForward('00:30');
  await context.setOffline(true);
  await pressButton(page, 'Sign in');
  await captureScreenshot(page, 'code-offline');
  await context.setOffline(false);

  await rejectRequests(page, '/auth/verify', 400, 'code_expired');
  await pressButton(page, 'Sign in');
  await captureScreenshot(page, 'code-expired');

  await pressButton(page, 'Send a new code');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot(page, 'code-resent');
  await expect(page.getByRole('alert')).toBeHidden();

  await rejectRequests(page, '/auth/verify', 429, 'too_many_attempts');
  await getCodeField(page).fill('730154');
  await captureScreenshot(page, 'code-locked');

  await stallRequests(page, '/auth/verify');
  await getCodeField(page).fill('482913');
  await captureScreenshot(page, 'code-verifying');
});

test('Setup', async ({ page }) => {
  await openApp(page, 'new');
  await expect(page.getByText(/go to an AI service/)).toBeInViewport({ ratio: 1 });
  await captureScreenshot(page, 'setup-default');

  await openPreference(page, 'Country');
  await enterSearchQuery(page, 'sandwich');
  await pressButton(page, 'Done');
  await openPreference(page, 'Recipe language');
  await enterSearchQuery(page, 'arabic');
  await pressButton(page, 'Done');
  await openPreference(page, 'Diet and allergies');
  await page.getByRole('radio', { name: 'Pescatarian' }).click();
  await page.getByRole('checkbox', { name: 'Crustaceans' }).click();
  await pressButton(page, 'Done');
  await captureScreenshot(page, 'setup-long-values');

  await pressButton(page, 'Privacy');
  await captureScreenshot(page, 'privacy-no-profile');
});
