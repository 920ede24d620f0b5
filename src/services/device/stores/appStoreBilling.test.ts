import { createAppStoreBilling } from './appStoreBilling';
import {
  FakeStoreKit,
  HOME_PRODUCT_ID,
  PRO_PRODUCT_ID,
} from '../../../../test/fakes/nativeBilling';
import { BillingError, type Billing } from '../../billing';

let storeKit: FakeStoreKit;
let billing: Billing;

beforeEach(() => {
  storeKit = new FakeStoreKit();
  billing = createAppStoreBilling(storeKit);
});

describe('getPlans', () => {
  it('matches prices to plans by product id', async () => {
    expect(await billing.getPlans()).toEqual({ home: '£2.99', pro: '£7.99' });
  });

  it('rejects when a product is missing', async () => {
    storeKit.getProducts.mockResolvedValue([{ id: HOME_PRODUCT_ID, displayPrice: '£2.99' }]);

    await expect(billing.getPlans()).rejects.toThrow(BillingError);
  });
});

describe('purchase', () => {
  it('passes the user id as appAccountToken', async () => {
    await billing.purchase('pro', 'user-id');

    expect(storeKit.purchase).toHaveBeenCalledWith(PRO_PRODUCT_ID, 'user-id');
  });

  it.each([
    [
      { status: 'success', transactionId: '7' },
      { status: 'purchased', transactionId: '7' },
    ],
    [{ status: 'pending' }, { status: 'pending' }],
    [{ status: 'userCancelled' }, { status: 'cancelled' }],
  ] as const)('converts %j', async (nativeResult, expectedResult) => {
    storeKit.purchase.mockResolvedValue(nativeResult);

    expect(await billing.purchase('home', 'user-id')).toEqual(expectedResult);
  });

  it('rejects an unknown result', async () => {
    storeKit.purchase.mockResolvedValue({ status: 'unknown' });

    await expect(billing.purchase('home', 'user-id')).rejects.toThrow(BillingError);
  });

  it('leaves the transaction unfinished', async () => {
    storeKit.purchase.mockResolvedValue({ status: 'success', transactionId: '7' });

    await billing.purchase('home', 'user-id');

    expect(storeKit.finishTransaction).not.toHaveBeenCalled();
  });
});

describe('getTransactions', () => {
  it('lists each unfinished or current transaction once', async () => {
    storeKit.getUnfinishedTransactionIds.mockResolvedValue(['1', '2']);
    storeKit.getCurrentTransactionIds.mockResolvedValue(['2', '3']);

    expect(await billing.getTransactions()).toEqual([
      { id: '1', isFinished: false },
      { id: '2', isFinished: false },
      { id: '3', isFinished: true },
    ]);
  });

  it('does not prompt for the store password', async () => {
    await billing.getTransactions();

    expect(storeKit.syncTransactions).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('returns the transactions that the sync downloads', async () => {
    storeKit.syncTransactions.mockImplementation(async () => {
      storeKit.getCurrentTransactionIds.mockResolvedValue(['7']);
      return 'success';
    });

    expect(await billing.restore()).toEqual({
      status: 'restored',
      transactions: [{ id: '7', isFinished: true }],
    });
  });

  it('reports a dismissed password prompt as cancelled', async () => {
    storeKit.syncTransactions.mockResolvedValue('userCancelled');

    expect(await billing.restore()).toEqual({ status: 'cancelled' });
  });
});

it.each([
  ['getProducts', () => billing.getPlans()],
  ['purchase', () => billing.purchase('home', 'user-id')],
  ['syncTransactions', () => billing.restore()],
] as const)('converts a native %s error to a BillingError', async (methodName, callBilling) => {
  storeKit[methodName].mockRejectedValue(new Error('networkError'));

  await expect(callBilling()).rejects.toThrow(BillingError);
});

it('finishes a transaction with StoreKit', async () => {
  await billing.finishTransaction('7');

  expect(storeKit.finishTransaction).toHaveBeenCalledWith('7');
});

it('reports transaction updates until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = billing.subscribe(listener);

  storeKit.sendEvent({ transactionId: '1' });
  unsubscribe();
  storeKit.sendEvent({ transactionId: '2' });

  expect(listener.mock.calls).toEqual([['1']]);
});
