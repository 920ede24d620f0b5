import { openSubscriptionPage } from './subscriptionPage';
import type { Store } from '../../../domain/types';
import { BillingError, type Billing } from '../../billing';

function rejectCall(): Promise<never> {
  return Promise.reject(new BillingError('This build does not include modules/store-billing'));
}

export function createUnavailableBilling(store: Store): Billing {
  return {
    store,
    getPlans: rejectCall,
    purchase: rejectCall,
    restore: rejectCall,
    manage: (subscription) => openSubscriptionPage(store, subscription),
    getTransactions: rejectCall,
    finishTransaction: async () => {},
    subscribe: () => () => {},
  };
}
