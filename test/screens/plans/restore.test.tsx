import { screen } from '@testing-library/react-native';

import { queryButton, renderPlans } from './support';
import { BillingError } from '../../../src/services/billing';
import { createResponseError } from '../../fakes/httpServer';
import { pressButton } from '../../renderApp';

async function renderPlansWithStorePlan() {
  const services = await renderPlans();
  services.billing.addTransaction('pro', { isFinished: true });
  return services;
}

it('applies the active purchase', async () => {
  await renderPlansWithStorePlan();

  await pressButton('Restore');

  expect(screen.getByRole('alert')).toHaveTextContent(/Your Pro plan is active/);
  expect(screen.getByText('200 of 200 rounds left')).toBeOnTheScreen();
});

it('reports nothing to restore when the store has no purchase', async () => {
  await renderPlans();

  await pressButton('Restore');

  expect(screen.getByRole('alert')).toHaveTextContent(/no active plan to restore/);
});

it('reports nothing to restore when the purchase has expired', async () => {
  const { server } = await renderPlansWithStorePlan();
  server.setHandler('POST /purchases', () => server.entitlement);

  await pressButton('Restore');

  expect(screen.getByRole('alert')).toHaveTextContent(/no active plan to restore/);
});

it.each([
  [409, 'purchase_owned_by_other_account', /^That plan belongs to another Threepot account/],
  [503, 'store_unavailable', /^We couldn’t check your plan/],
] as const)('explains %i %s', async (status, code, expectedText) => {
  const { server } = await renderPlansWithStorePlan();
  server.failRequests('POST /purchases', createResponseError(status, code));

  await pressButton('Restore');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('reports a store failure', async () => {
  const { billing } = await renderPlans();
  billing.restore.mockRejectedValue(new BillingError('responseCode 2'));

  await pressButton('Restore');

  expect(screen.getByRole('alert')).toHaveTextContent(/We couldn’t reach the store/);
});

it('ends without a message when the password prompt is dismissed', async () => {
  const { billing } = await renderPlans();
  billing.restore.mockResolvedValue({ status: 'cancelled' });

  await pressButton('Restore');

  expect(queryButton('Restore')).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});
