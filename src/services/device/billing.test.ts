import { BillingError } from '../billing';
import { createDeviceBilling } from './billing';

it.each(['getPlans', 'restore', 'getTransactions'] as const)(
  'rejects %s in a build without the native module',
  async (methodName) => {
    await expect(createDeviceBilling()[methodName]()).rejects.toThrow(BillingError);
  },
);
