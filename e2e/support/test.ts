import { test as baseTest, expect, type Page } from '@playwright/test';

import { createTestEmail, requestCredentials, type TestLogin } from './testLogins';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/components/useDoubleTapGuard';
import type { Credentials } from '../../src/domain/types';
import { CREDENTIALS_KEY } from '../../src/session/credentials';

const NOTCHED_PHONE_MIN_HEIGHT = 800;

/** Playwright's `test`, with a phone's safe areas, failing on any uncaught error in the app. */
export const test = baseTest.extend({
  page: async ({ page, viewport }, runTest) => {
    const hasNotch = (viewport?.height ?? 0) >= NOTCHED_PHONE_MIN_HEIGHT;
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20 },
    });
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await runTest(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };

export async function openAppWithCredentials(page: Page, credentials: Credentials) {
  // Any document of the origin gives access to its storage; this one does not start the app.
  await page.goto('/metadata.json');
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: CREDENTIALS_KEY,
    value: JSON.stringify(credentials),
  });
  await page.goto('/');
}

/** Opens the app signed in to a new account of the given kind. */
export async function openApp(page: Page, login: TestLogin) {
  const credentials = await requestCredentials(createTestEmail(login));
  await openAppWithCredentials(page, credentials);
  return credentials;
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
  // Otherwise the next click could count as the second half of a double tap.
  await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
}

export async function openTab(page: Page, name: 'Kitchen' | 'Ideas' | 'Shopping' | 'Saved') {
  await page.getByRole('tab', { name }).click();
}
