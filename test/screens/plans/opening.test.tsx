import { screen } from '@testing-library/react-native';

import { createPlansServices, queryButton, renderAndOpenPlans, renderPlans } from './support';
import { BillingError } from '../../../src/services/billing';
import { createDeviceBilling } from '../../../src/services/device/billing';
import { createResponseError } from '../../fakes/httpServer';
import { createPaidEntitlement } from '../../fakes/purchaseVerifier';
import { pressButton, pressControl, runAndSettle } from '../../renderApp';

describe('free plan', () => {
  it.each([
    [0, /^You’ve used your 3 free rounds/],
    [2, /^You have 2 of your 3 free rounds left/],
  ])('shows a remaining count of %i', async (remainingCount, expectedMessage) => {
    await renderPlans({ remainingCount });

    expect(screen.getByText(`Free plan · ${remainingCount} left`)).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each([
    [/^Home/, /60 rounds a month.*R59,99/],
    [/^Pro/, /200 rounds a month.*R149,99/],
  ])('shows the count and the store price of %s', async (name, expectedText) => {
    await renderPlans();

    expect(screen.getByRole('radio', { name })).toHaveTextContent(expectedText);
  });

  it('states the renewal price of the selected plan', async () => {
    await renderPlans();

    await pressControl('radio', /^Pro/);

    expect(screen.getByText('R149,99 a month, renewing until you cancel.')).toBeOnTheScreen();
  });

  it.each([
    ['Terms', 'termsUrl'],
    ['Privacy', 'privacyUrl'],
  ] as const)('links to %s', async (name, urlKey) => {
    const { links } = await renderPlans();

    await pressControl('link', name);

    expect(links.openUrl).toHaveBeenCalledWith(links[urlKey]);
  });
});

describe('loading', () => {
  it('offers no purchase until the prices arrive', async () => {
    const services = await createPlansServices();
    services.billing.getPlans.mockReturnValue(new Promise(() => {}));

    await renderAndOpenPlans(services);

    expect(queryButton('Getting prices…')).toBeBusy();
    expect(queryButton(/^Subscribe/)).toBeNull();
  });
});

describe('store unavailable', () => {
  it('is shown by a build without the native module', async () => {
    const services = Object.assign(await createPlansServices(), { billing: createDeviceBilling() });

    await renderAndOpenPlans(services);

    expect(screen.getByText(/^The store isn’t available/)).toBeOnTheScreen();
  });

  it('ends when a retry succeeds', async () => {
    const services = await createPlansServices();
    services.billing.getPlans.mockRejectedValueOnce(new BillingError('responseCode 2'));
    await renderAndOpenPlans(services);

    await pressButton('Try again');

    expect(queryButton('Subscribe to Home')).toBeEnabled();
  });
});

describe('offline', () => {
  async function renderOfflinePlans() {
    const services = await renderPlans();
    await runAndSettle(() => services.network.setConnected(false));
    return services;
  }

  it('explains why no purchase is offered', async () => {
    await renderOfflinePlans();

    expect(screen.getByText(/^You’re offline. Connect/)).toBeOnTheScreen();
    expect(queryButton(/^Subscribe/)).toBeNull();
  });

  it('offers the purchase on reconnect', async () => {
    const { network } = await renderOfflinePlans();

    await runAndSettle(() => network.setConnected(true));

    expect(queryButton('Subscribe to Home')).toBeEnabled();
  });

  it('answers Restore with the offline error', async () => {
    await renderOfflinePlans();

    await pressButton('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
  });
});

describe('entitlement refresh', () => {
  it('shows a renewal on opening', async () => {
    const services = await createPlansServices(
      createPaidEntitlement('home', { remainingCount: 0 }),
    );
    const { server } = services;
    server.setHandler('GET /entitlement', () => server.updateEntitlement({ remainingCount: 60 }));

    await renderAndOpenPlans(services);

    expect(screen.getByText('60 of 60 rounds left')).toBeOnTheScreen();
  });

  it('shows a cancellation on the return from the store', async () => {
    const { lifecycle, server } = await renderPlans(createPaidEntitlement('home'));
    server.setHandler('GET /entitlement', () => server.updateEntitlement({ nextPlan: 'free' }));

    await runAndSettle(() => lifecycle.setForeground(true));

    expect(screen.getByText('Ends on 9 February')).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    const services = await createPlansServices();
    services.server.failRequests('GET /entitlement', createResponseError(503, 'store_unavailable'));

    await renderAndOpenPlans(services);

    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn’t check your plan/);
  });
});
