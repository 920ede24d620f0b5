import { createGooglePlayBilling } from './googlePlayBilling';
import {
  createPlayOffer,
  createPlayPurchase,
  FakePlayBilling,
  HOME_PRODUCT_ID,
  PRO_PRODUCT_ID,
} from '../../../../test/fakes/nativeBilling';
import { BillingError, type Billing } from '../../billing';

const USER_CANCELED = 1;
const BILLING_UNAVAILABLE = 3;
const ITEM_ALREADY_OWNED = 7;
const PENDING_PURCHASE = createPlayPurchase({ purchaseToken: 'pending-token', purchaseState: 2 });

let client: FakePlayBilling;
let billing: Billing;

beforeEach(() => {
  client = new FakePlayBilling();
  billing = createGooglePlayBilling(client);
});

function getFlowOptions() {
  return client.launchBillingFlow.mock.lastCall?.[0];
}

describe('getPlans', () => {
  it('matches prices to plans by product id', async () => {
    expect(await billing.getPlans()).toEqual({ home: '£2.99', pro: '£7.99' });
  });

  it('rejects when a product has no base plan', async () => {
    client.offers = [createPlayOffer()];

    await expect(billing.getPlans()).rejects.toThrow(BillingError);
  });
});

describe('billing flow options', () => {
  it('passes the user id and replaces nothing on a first purchase', async () => {
    await billing.purchase('pro', 'user-id');

    expect(getFlowOptions()).toEqual({
      productId: PRO_PRODUCT_ID,
      offerToken: 'pro-offer',
      obfuscatedAccountId: 'user-id',
      replacement: null,
    });
  });

  it.each([
    ['a discount', { offerId: 'half-price' }],
    ['a yearly plan', { pricingPhases: [{ formattedPrice: '£29', billingPeriod: 'P1Y' }] }],
  ])('selects the monthly base plan over %s', async (_name, fields) => {
    client.offers.unshift(createPlayOffer({ offerToken: 'other-offer', ...fields }));

    await billing.purchase('home', 'user-id');

    expect(getFlowOptions()?.offerToken).toBe('home-offer');
  });

  it.each([
    {
      name: 'CHARGE_PRORATED_PRICE',
      oldProductId: HOME_PRODUCT_ID,
      plan: 'pro',
      replacementMode: 2,
    },
    { name: 'DEFERRED', oldProductId: PRO_PRODUCT_ID, plan: 'home', replacementMode: 5 },
  ] as const)('changes to $plan with $name', async ({ oldProductId, plan, replacementMode }) => {
    client.queryPurchases.mockResolvedValue([createPlayPurchase({ productIds: [oldProductId] })]);

    await billing.purchase(plan, 'user-id');

    expect(getFlowOptions()?.replacement).toEqual({
      oldPurchaseToken: 'token',
      oldProductId,
      replacementMode,
    });
  });

  it.each([HOME_PRODUCT_ID, 'another.product'])('buys home without replacing %s', async (id) => {
    client.queryPurchases.mockResolvedValue([createPlayPurchase({ productIds: [id] })]);

    await billing.purchase('home', 'user-id');

    expect(getFlowOptions()?.replacement).toBeNull();
  });

  it('launches no flow while another purchase is pending', async () => {
    client.queryPurchases.mockResolvedValue([PENDING_PURCHASE]);

    expect(await billing.purchase('pro', 'user-id')).toEqual({ status: 'pending' });
    expect(client.launchBillingFlow).not.toHaveBeenCalled();
  });
});

describe('purchase result', () => {
  it.each([
    [{ status: 'purchased', transactionId: 'token' }, 0, [createPlayPurchase()]],
    [{ status: 'pending' }, 0, [PENDING_PURCHASE]],
    [{ status: 'cancelled' }, USER_CANCELED, []],
  ])('is %j for responseCode %i', async (expectedResult, responseCode, purchases) => {
    client.flowResult = { responseCode, purchases };

    expect(await billing.purchase('home', 'user-id')).toEqual(expectedResult);
  });

  it('accepts the old product in the result of a deferred downgrade', async () => {
    client.flowResult.purchases = [createPlayPurchase({ productIds: [PRO_PRODUCT_ID] })];

    expect(await billing.purchase('home', 'user-id')).toMatchObject({ status: 'purchased' });
  });

  it.each([0, ITEM_ALREADY_OWNED])(
    'is the owned purchase when responseCode %i has none',
    async (responseCode) => {
      client.flowResult = { responseCode, purchases: [] };
      client.queryPurchases.mockResolvedValue([createPlayPurchase({ purchaseToken: 'owned' })]);

      expect(await billing.purchase('home', 'user-id')).toMatchObject({ transactionId: 'owned' });
    },
  );

  it.each([0, BILLING_UNAVAILABLE])(
    'rejects responseCode %i with no purchase',
    async (responseCode) => {
      client.flowResult = { responseCode, purchases: [] };

      await expect(billing.purchase('home', 'user-id')).rejects.toThrow(BillingError);
    },
  );

  it('rejects without waiting for an update when the sheet fails to open', async () => {
    client.launchBillingFlow.mockResolvedValue(BILLING_UNAVAILABLE);

    await expect(billing.purchase('home', 'user-id')).rejects.toThrow(BillingError);
  });
});

it.each([
  ['queryOffers', () => billing.getPlans()],
  ['queryPurchases', () => billing.getTransactions()],
  ['launchBillingFlow', () => billing.purchase('home', 'user-id')],
] as const)('converts a native %s error to a BillingError', async (methodName, callBilling) => {
  client[methodName].mockRejectedValue(new Error('responseCode -1'));

  await expect(callBilling()).rejects.toThrow(BillingError);
});

it('restores paid purchases, treating an acknowledged one as finished', async () => {
  client.queryPurchases.mockResolvedValue([
    createPlayPurchase({ purchaseToken: 'old', isAcknowledged: true }),
    createPlayPurchase({ purchaseToken: 'new' }),
    PENDING_PURCHASE,
  ]);

  expect(await billing.restore()).toEqual({
    status: 'restored',
    transactions: [
      { id: 'old', isFinished: true },
      { id: 'new', isFinished: false },
    ],
  });
});

it('reports only the paid purchases of an update', () => {
  const listener = jest.fn();
  billing.subscribe(listener);

  client.sendEvent({ responseCode: 0, purchases: [PENDING_PURCHASE, createPlayPurchase()] });

  expect(listener.mock.calls).toEqual([['token']]);
});
