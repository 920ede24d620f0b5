import type { Page } from '@playwright/test';

import { enterSearchQuery, openPreference, signIn } from '../support/account';
import { generateIdeas, openIdea } from '../support/ideas';
import { expect, openApp, pressButton, test } from '../support/test';

/** "Chicken" or "rice", one of which is in the title of every isiZulu sample. */
const ZULU_TITLE = /nkukhu|rayisi/;

function getStorageKeys(page: Page) {
  return page.evaluate(() => Object.keys(localStorage));
}

async function deleteAccount(page: Page) {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('Your account and its data have been deleted.')).toBeVisible();
}

test('acceptance 9: selecting isiZulu gives isiZulu recipes', async ({ page }) => {
  await openApp(page, 'stocked');
  await pressButton(page, 'Settings');
  await openPreference(page, 'Recipe language');
  await enterSearchQuery(page, 'zulu');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');

  await generateIdeas(page);
  await expect(page.getByTestId('idea-card')).toHaveText([ZULU_TITLE, ZULU_TITLE, ZULU_TITLE]);

  await openIdea(page, 'Quickest');
  await expect(page.getByText(/^u-anyanisi/i)).toBeVisible();
  await expect(page.getByText(/^Qoba u-anyanisi/)).toBeVisible();
});

test('deleting the account leaves no key in storage', async ({ page }) => {
  const { userId } = await openApp(page, 'stocked');
  await generateIdeas(page);
  await expect
    .poll(() => getStorageKeys(page))
    .toContainEqual(expect.stringContaining(`${userId}/recipe/`));

  await deleteAccount(page);

  expect(await getStorageKeys(page)).toEqual([]);
});

test('the address of a deleted account starts again at Setup', async ({ page }) => {
  const { email } = await openApp(page, 'new');
  await pressButton(page, 'Agree and open my kitchen');
  await deleteAccount(page);

  await signIn(page, email);

  await expect(page.getByRole('heading', { name: 'Where do you cook?' })).toBeVisible();
});
