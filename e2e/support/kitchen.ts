import type { Page } from '@playwright/test';

import { pressButton } from './test';

export function getKitchenField(page: Page) {
  return page.getByRole('textbox', { name: 'Add ingredients' });
}

export async function addIngredients(page: Page, text: string) {
  await getKitchenField(page).fill(text);
  await pressButton(page, 'Add');
}
