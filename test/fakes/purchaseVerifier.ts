import { PERIOD_LIMITS, type PaidPlan } from '../../src/domain/plans';
import type { Entitlement } from '../../src/domain/types';
import { createEntitlement } from '../factories';
import type { FakeServer } from './server';

export function createPaidEntitlement(plan: PaidPlan, fields: Partial<Entitlement> = {}) {
  return createEntitlement({
    plan,
    nextPlan: plan,
    remainingCount: PERIOD_LIMITS[plan],
    periodLimit: PERIOD_LIMITS[plan],
    // In local time, so that it displays as 9 February in every time zone.
    periodEnd: new Date('2027-02-09T12:00:00').toISOString(),
    store: 'app_store',
    ...fields,
  });
}

/** Makes `server` accept the transaction ids of `FakeBilling`, deferring a downgrade. */
export function addPurchaseVerifier(server: FakeServer) {
  server.setHandler('POST /purchases', ({ transactionId }) => {
    const [plan] = transactionId.split('-');
    const isDowngrade = server.entitlement.plan === 'pro' && plan === 'home';
    return server.updateEntitlement(isDowngrade ? { nextPlan: plan } : createPaidEntitlement(plan));
  });
}
