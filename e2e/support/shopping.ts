import type { Page } from '@playwright/test';

import { pressButton } from './test';

export function getShoppingField(page: Page) {
  return page.getByRole('textbox', { name: 'Add something to buy' });
}

export async function addShoppingItems(page: Page, text: string) {
  await getShoppingField(page).fill(text);
  await pressButton(page, 'Add to list');
}
