import type { Page } from '@playwright/test';

import { expect, pressButton } from './test';

type StoreChoice = 'Success' | 'Pending' | 'Failure' | 'Cancel';

/** From the Kitchen tab. */
export async function openPlans(page: Page) {
  await pressButton(page, 'Plans');
  await expect(page.getByRole('heading', { name: 'Plans' })).toBeVisible();
}

export async function subscribeToHome(page: Page, storeChoice: StoreChoice) {
  await pressButton(page, 'Subscribe to Home');
  await pressButton(page, storeChoice);
}
