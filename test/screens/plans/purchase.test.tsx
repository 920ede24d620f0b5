import { fireEvent, screen } from '@testing-library/react-native';

import { queryButton, renderPlans } from './support';
import { TEST_CREDENTIALS } from '../../factories';
import { createNetworkError, createResponseError } from '../../fakes/httpServer';
import { createPaidEntitlement } from '../../fakes/purchaseVerifier';
import { pressButton, pressControl, restartApp, runAndSettle } from '../../renderApp';
import type { TestServices } from '../../testServices';

let services: TestServices;

beforeEach(async () => {
  services = await renderPlans();
});

describe('purchasing', () => {
  it('buys the selected plan for the signed-in user', async () => {
    await pressControl('radio', /^Pro/);

    await pressButton('Subscribe to Pro');

    expect(services.billing.purchase.mock.calls).toEqual([['pro', TEST_CREDENTIALS.userId]]);
  });

  it('opens one payment sheet for a double tap', async () => {
    const button = screen.getByRole('button', { name: 'Subscribe to Home' });

    await runAndSettle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(services.billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('disables the controls while the payment sheet is open', async () => {
    services.billing.purchase.mockReturnValue(new Promise(() => {}));

    await pressButton('Subscribe to Home');

    expect(queryButton('Waiting for the store…')).toBeDisabled();
    expect(queryButton('Restore')).toBeDisabled();
    expect(screen.getByRole('radio', { name: /^Pro/ })).toBeDisabled();
  });

  it('takes no payment while the server is unreachable', async () => {
    services.server.failRequests('GET /entitlement', createNetworkError());

    await pressButton('Subscribe to Home');

    expect(services.billing.purchase).not.toHaveBeenCalled();
  });

  it('takes no payment after a purchase in the other store that has not synced', async () => {
    services.server.updateEntitlement(createPaidEntitlement('pro', { store: 'google_play' }));

    await pressButton('Subscribe to Home');

    expect(services.billing.purchase).not.toHaveBeenCalled();
  });

  it('opens no payment sheet after Plans is closed', async () => {
    const deliverEntitlement = services.server.delayResponses('GET /entitlement');
    await pressButton('Subscribe to Home');
    await pressButton('Close');

    await runAndSettle(deliverEntitlement);

    expect(services.billing.purchase).not.toHaveBeenCalled();
  });
});

describe('confirming', () => {
  it('keeps the free plan until the server answers', async () => {
    services.server.delayResponses('POST /purchases');

    await pressButton('Subscribe to Home');

    expect(queryButton('Confirming your plan…')).toBeBusy();
    expect(screen.getByText('Free plan · 0 left')).toBeOnTheScreen();
  });

  it('continues after Plans is closed', async () => {
    const deliverConfirmation = services.server.delayResponses('POST /purchases');
    await pressButton('Subscribe to Home');
    await pressButton('Close');

    await runAndSettle(deliverConfirmation);

    expect(screen.getByText('60 left')).toBeOnTheScreen();
  });

  it('completes at the next launch, with no user action, when the app is closed', async () => {
    const restoreHandler = services.server.setHandler(
      'POST /purchases',
      () => new Promise(() => {}),
    );
    await pressButton('Subscribe to Home');
    restoreHandler();
    // Leaves the persisted purchase as the only record of the payment.
    services.billing.getTransactions.mockResolvedValue([]);

    await restartApp(services);

    expect(screen.getByText('60 left')).toBeOnTheScreen();
  });
});

describe('success', () => {
  it('shows the new plan and its count', async () => {
    await pressButton('Subscribe to Home');

    expect(screen.getByRole('heading', { name: 'Welcome to Home' })).toBeOnTheScreen();
    expect(screen.getByText('You have 60 rounds of ideas to use by 9 February.')).toBeOnTheScreen();
  });

  it('returns to the screen that opened Plans', async () => {
    await pressButton('Subscribe to Home');

    await pressButton('Let’s cook');

    expect(screen.getByRole('tab', { name: 'Kitchen' })).toBeSelected();
  });
});

describe('cancelled', () => {
  it('offers the purchase again without a message', async () => {
    services.billing.purchaseOutcome = 'cancelled';

    await pressButton('Subscribe to Home');

    expect(queryButton('Subscribe to Home')).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('failed', () => {
  it('reports the failure and keeps the free plan', async () => {
    services.billing.purchaseOutcome = 'failed';

    await pressButton('Subscribe to Home');

    expect(screen.getByRole('alert')).toHaveTextContent(/The purchase didn’t go through/);
    expect(screen.getByText('Free plan · 0 left')).toBeOnTheScreen();
  });
});

describe('awaiting approval', () => {
  beforeEach(() => {
    services.billing.purchaseOutcome = 'pending';
  });

  it('explains when the plan starts', async () => {
    await pressButton('Subscribe to Home');

    expect(screen.getByText(/^Waiting for approval/)).toBeOnTheScreen();
  });

  it('shows the success when the approval arrives', async () => {
    await pressButton('Subscribe to Home');

    await runAndSettle(() => services.billing.approvePurchase('home'));

    expect(screen.getByText('Welcome to Home')).toBeOnTheScreen();
  });
});

describe('unconfirmed payment', () => {
  async function payDuringOutage() {
    const restoreHandler = services.server.failRequests('POST /purchases', createNetworkError());
    await pressButton('Subscribe to Home');
    restoreHandler();
  }

  it('offers no second purchase, even after Plans is reopened', async () => {
    await payDuringOutage();
    await pressButton('Close');

    await pressButton('Plans');

    expect(screen.getByText(/^Your payment is safe/)).toBeOnTheScreen();
    expect(queryButton(/^Subscribe/)).toBeNull();
  });

  it('is confirmed on request', async () => {
    await payDuringOutage();

    await pressButton('Confirm my payment');

    expect(screen.getByText('Welcome to Home')).toBeOnTheScreen();
  });
});

describe('no plan granted', () => {
  it.each([
    [409, 'purchase_owned_by_other_account', /^That plan belongs to another Threepot account/],
    [400, 'invalid_purchase', /^The store hasn’t changed your plan/],
  ] as const)('explains %i %s', async (status, code, expectedText) => {
    services.server.failRequests('POST /purchases', createResponseError(status, code));

    await pressButton('Subscribe to Home');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows no success for a confirmed transaction that has expired', async () => {
    services.server.setHandler('POST /purchases', () => services.server.entitlement);

    await pressButton('Subscribe to Home');

    expect(screen.getByText(/^The store hasn’t changed your plan/)).toBeOnTheScreen();
  });
});
