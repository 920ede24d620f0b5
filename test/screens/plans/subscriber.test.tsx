import { screen } from '@testing-library/react-native';

import { queryButton, renderPlans } from './support';
import { BillingError } from '../../../src/services/billing';
import { createEntitlement } from '../../factories';
import { createPaidEntitlement } from '../../fakes/purchaseVerifier';
import { pressButton, pressControl } from '../../renderApp';

const CANCELLED = createPaidEntitlement('home', { nextPlan: 'free' });
const GRACE_PERIOD = createPaidEntitlement('home', { hasPaymentProblem: true });
const OTHER_STORE = createPaidEntitlement('home', { store: 'google_play' });

describe('status', () => {
  it.each([
    ['Resets on 9 February', createPaidEntitlement('home')],
    ['Changes to Home on 9 February', createPaidEntitlement('pro', { nextPlan: 'home' })],
    ['Ends on 9 February', CANCELLED],
    ['Payment needed by 9 February', GRACE_PERIOD],
    [
      'Your paid plan is on hold',
      createEntitlement({ store: 'app_store', hasPaymentProblem: true }),
    ],
    ['Your paid plan isn’t active', createEntitlement({ store: 'app_store' })],
  ])('shows "%s"', async (expectedText, entitlement) => {
    await renderPlans(entitlement);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('at zero', () => {
  it('shows the reset date and offers the upgrade on home', async () => {
    await renderPlans(createPaidEntitlement('home', { remainingCount: 0 }));

    expect(screen.getByText('Resets on 9 February')).toBeOnTheScreen();
    expect(queryButton('Upgrade to Pro')).toBeEnabled();
  });

  it('shows the reset date and suggests no purchase on pro', async () => {
    await renderPlans(createPaidEntitlement('pro', { remainingCount: 0 }));

    expect(screen.getByText('Resets on 9 February')).toBeOnTheScreen();
    expect(queryButton('You’re on Pro')).toBeDisabled();
  });
});

describe.each([
  {
    plan: 'home',
    card: /^Pro/,
    button: 'Upgrade to Pro',
    terms: /^Starts now/,
    result: 'Welcome to Pro',
  },
  {
    plan: 'pro',
    card: /^Home/,
    button: 'Switch to Home',
    terms: /^Starts on 9 February/,
    result: 'Home starts on 9 February',
  },
] as const)('$button', ({ plan, card, button, terms, result }) => {
  beforeEach(() => renderPlans(createPaidEntitlement(plan)));

  it('states when the change applies before the purchase', async () => {
    await pressControl('radio', card);

    expect(screen.getByText(terms)).toBeOnTheScreen();
  });

  it(`ends with "${result}"`, async () => {
    await pressControl('radio', card);

    await pressButton(button);

    expect(screen.getByRole('heading', { name: result })).toBeOnTheScreen();
  });
});

describe('a subscription that a purchase would not replace', () => {
  it.each([
    [/^You pay for your plan through Google Play/, OTHER_STORE],
    [/^Your last payment didn’t go through/, GRACE_PERIOD],
  ])('shows %s in place of the upgrade', async (expectedText, entitlement) => {
    await renderPlans(entitlement);

    await pressControl('radio', /^Pro/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(queryButton(/to Pro$/)).toBeNull();
  });
});

describe('manage', () => {
  it.each([
    ['Manage', createPaidEntitlement('home')],
    ['Resume my plan', CANCELLED],
    ['Fix my payment', GRACE_PERIOD],
    ['Manage my plan', OTHER_STORE],
  ])('"%s" opens the store that bills the plan', async (name, entitlement) => {
    const { billing } = await renderPlans(entitlement);

    await pressButton(name);

    expect(billing.manage).toHaveBeenCalledWith({ plan: 'home', store: entitlement.store });
  });

  it('reports a store page that fails to open', async () => {
    const { billing } = await renderPlans();
    billing.manage.mockRejectedValue(new BillingError('No Activity found'));

    await pressButton('Manage');

    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn’t reach the store/);
  });
});
