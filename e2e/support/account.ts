import type { Page } from '@playwright/test';

import { expect, pressButton } from './test';
import { TEST_LOGIN_CODE } from './testLogins';

export function getCodeField(page: Page) {
  return page.getByRole('textbox', { name: 'Six-digit code' });
}

export async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Your e-mail address' }).fill(email);
  await pressButton(page, 'Send me a code');
}

/** Signs in to a test login from the Welcome screen. */
export async function signIn(page: Page, email: string) {
  await submitEmail(page, email);
  await expect(getCodeField(page)).toBeFocused();
  await page.keyboard.type(TEST_LOGIN_CODE);
}

/** A row's accessible name ends with its value. */
export async function openPreference(page: Page, label: string) {
  await pressButton(page, new RegExp(`^${label}, `));
}

export async function enterSearchQuery(page: Page, query: string) {
  await page.getByRole('dialog').getByRole('textbox').fill(query);
}
