import { signIn } from '../support/account';
import { generateIdeas, openIdea } from '../support/ideas';
import { addIngredients } from '../support/kitchen';
import { expect, pressButton, test } from '../support/test';
import { createTestEmail } from '../support/testLogins';

test('a new user signs in, types ingredients, gets three ideas and opens one', async ({ page }) => {
  await page.goto('/');
  await signIn(page, createTestEmail('new'));
  await pressButton(page, 'Agree and open my kitchen');
  await addIngredients(page, 'chicken, onion, rice');

  await generateIdeas(page);
  await expect(page.getByTestId('idea-card')).toHaveText([
    /Quickest/,
    /Most filling/,
    /Something new/,
  ]);

  await openIdea(page, 'Most filling');
  await expect(page.getByRole('heading', { name: 'Ingredients' })).toBeVisible();
});
