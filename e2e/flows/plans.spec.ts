import { API_URL } from '../support/addresses';
import { generateIdeas } from '../support/ideas';
import { openPlans, subscribeToHome } from '../support/plans';
import { expect, openApp, pressButton, test } from '../support/test';

test('an exhausted account subscribes and gets three ideas', async ({ page }) => {
  await openApp(page, 'exhausted');
  await pressButton(page, 'Get 3 ideas');
  await subscribeToHome(page, 'Success');
  await pressButton(page, 'Let’s cook');

  await generateIdeas(page);

  await expect(page.getByTestId('idea-card')).toHaveCount(3);
  await expect(page.getByText('59 rounds left')).toBeVisible();
});

test('a payment is confirmed at the next launch when the app closes first', async ({ page }) => {
  await openApp(page, 'exhausted');
  await openPlans(page);
  await page.route(`${API_URL}/purchases`, (route) => route.abort());
  await subscribeToHome(page, 'Success');
  await expect(page.getByText('Your payment is safe')).toBeVisible();
  await page.goto('about:blank');
  await page.unroute(`${API_URL}/purchases`);

  await page.goto('/');

  await expect(page.getByText('60 left')).toBeVisible();
});

test('Restore refuses the plan of another account on the same phone', async ({ page }) => {
  await openApp(page, 'exhausted');
  await openPlans(page);
  await subscribeToHome(page, 'Success');
  await expect(page.getByText('Welcome to Home')).toBeVisible();
  await openApp(page, 'stocked');
  await openPlans(page);

  await pressButton(page, 'Restore');

  await expect(page.getByText('That plan belongs to another Threepot account')).toBeVisible();
});
