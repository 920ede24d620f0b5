import type { Page } from '@playwright/test';

import { PRICE_MODE_KEY } from '../../dev/fakeStore/storageKeys';
import type { Entitlement } from '../../src/domain/types';
import { API_URL } from '../support/addresses';
import { generateIdeas } from '../support/ideas';
import { openPlans, subscribeToHome } from '../support/plans';
import { captureScreenshot } from '../support/screenshots';
import { expect, openApp, pressButton, test } from '../support/test';

const DOWNGRADING: Partial<Entitlement> = {
  plan: 'pro',
  nextPlan: 'home',
  remainingCount: 143,
  periodLimit: 200,
};
const PAUSED: Partial<Entitlement> = {
  plan: 'free',
  nextPlan: 'free',
  remainingCount: 0,
  periodLimit: 3,
  periodEnd: null,
};

/** The dev server's fake verifier produces none of these. */
const SUBSCRIPTION_STATES: Record<string, Partial<Entitlement>> = {
  cancelled: { nextPlan: 'free', remainingCount: 42 },
  downgrading: DOWNGRADING,
  'grace-period': { hasPaymentProblem: true, remainingCount: 7 },
  'on-hold': { ...PAUSED, hasPaymentProblem: true },
  paused: PAUSED,
  'other-store': { store: 'google_play', remainingCount: 42 },
};

async function rewriteEntitlement(page: Page, path: string, fields: Partial<Entitlement>) {
  await page.route(`${API_URL}${path}`, async (route) => {
    const response = await route.fetch();
    // A higher revision keeps a sync from replacing the entitlement.
    const json = { ...(await response.json()), ...fields, revision: Date.now() };
    await route.fulfill({ response, json });
  });
}

async function captureWhenVisible(page: Page, text: string, stateName: string) {
  await expect(page.getByText(text)).toBeVisible();
  await captureScreenshot(page, `plans-${stateName}`);
}

async function reopenWithPriceMode(page: Page, mode: 'slow' | 'unavailable') {
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), [PRICE_MODE_KEY, mode]);
  await pressButton(page, 'Close');
  await openPlans(page);
}

test('free plan', async ({ page, context }) => {
  await openApp(page, 'stocked');
  await openPlans(page);
  await captureWhenVisible(page, 'Subscribe to Home', 'free');

  await context.setOffline(true);
  await captureWhenVisible(page, 'Connect to choose', 'offline');
  await context.setOffline(false);

  await reopenWithPriceMode(page, 'slow');
  await captureWhenVisible(page, 'Getting prices', 'loading');
  await reopenWithPriceMode(page, 'unavailable');
  await captureWhenVisible(page, 'The store isn’t available', 'store-unavailable');
});

test('automatic opening', async ({ page }) => {
  await openApp(page, 'stocked');
  for (let count = 0; count < 3; count++) await generateIdeas(page);
  await captureWhenVisible(page, 'See your 3 ideas', 'over-new-ideas');
});

test('purchase', async ({ page }) => {
  await openApp(page, 'exhausted');
  await openPlans(page);
  await captureWhenVisible(page, 'Subscribe to Home', 'exhausted');
  await pressButton(page, 'Subscribe to Home');
  await captureWhenVisible(page, 'Fake store', 'purchasing');
  await pressButton(page, 'Failure');
  await captureWhenVisible(page, 'didn’t go through', 'failed');
  await pressButton(page, 'Restore');
  await captureWhenVisible(page, 'no active plan', 'nothing-to-restore');
  await subscribeToHome(page, 'Pending');
  await captureWhenVisible(page, 'Waiting for approval', 'awaiting-approval');
  await captureWhenVisible(page, 'Welcome to Home', 'success');

  await openApp(page, 'exhausted');
  await openPlans(page);
  await pressButton(page, 'Restore');
  await captureWhenVisible(page, 'another Threepot account', 'other-account');
});

test('confirmation', async ({ page }) => {
  await openApp(page, 'exhausted');
  await openPlans(page);
  await page.route(
    `${API_URL}/purchases`,
    async (route) => {
      await captureWhenVisible(page, 'Confirming your plan', 'confirming');
      await route.abort();
    },
    { times: 1 },
  );
  await subscribeToHome(page, 'Success');
  await captureWhenVisible(page, 'Your payment is safe', 'unconfirmed');
});

test('invalid purchase', async ({ page }) => {
  await openApp(page, 'exhausted');
  await openPlans(page);
  await page.route(`${API_URL}/purchases`, (route) =>
    route.continue({ postData: { store: 'app_store', transactionId: 'unknown' } }),
  );
  await subscribeToHome(page, 'Success');
  await captureWhenVisible(page, 'hasn’t changed your plan', 'unchanged');
});

test('plan changes', async ({ page }) => {
  await openApp(page, 'subscriber-exhausted');
  await openPlans(page);
  await captureWhenVisible(page, 'Upgrade to Pro', 'subscriber-exhausted');
  await pressButton(page, 'Upgrade to Pro');
  await pressButton(page, 'Success');
  await pressButton(page, 'Let’s cook');

  await openPlans(page);
  await page.getByRole('radio', { name: /^Home/ }).click();
  await captureWhenVisible(page, 'Switch to Home', 'downgrade');
  await rewriteEntitlement(page, '/purchases', DOWNGRADING);
  await pressButton(page, 'Switch to Home');
  await pressButton(page, 'Success');
  await captureWhenVisible(page, 'Home starts on', 'downgrade-success');
});

test('subscription states', async ({ page }) => {
  await openApp(page, 'subscriber');
  await openPlans(page);
  await captureWhenVisible(page, 'You’re on Home', 'subscriber');

  for (const [stateName, fields] of Object.entries(SUBSCRIPTION_STATES)) {
    await pressButton(page, 'Close');
    await rewriteEntitlement(page, '/entitlement', fields);
    await Promise.all([page.waitForResponse(`${API_URL}/entitlement`), openPlans(page)]);
    await captureScreenshot(page, `plans-${stateName}`);
  }
});
