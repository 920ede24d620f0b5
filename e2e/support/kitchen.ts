import type { Locator, Page } from '@playwright/test';

import { pressButton } from './test';

export const LONG_NAME = 'Grandmother’s smoked paprika rub from the Saturday food fair';

export function getKitchenField(page: Page) {
  return page.getByRole('textbox', { name: 'Add ingredients' });
}

export async function addIngredients(page: Page, text: string) {
  await getKitchenField(page).fill(text);
  await pressButton(page, 'Add');
}

/** One distinct name per line. */
export function createIngredientList(itemCount: number) {
  return Array.from({ length: itemCount }, (_, index) => `spice blend B${index + 1}`).join('\n');
}

/** Leaves the pointer down. `page.mouse.up()` ends the swipe. */
export async function dragRowLeft(page: Page, row: Locator) {
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 170, y + height / 2, { steps: 10 });
}
