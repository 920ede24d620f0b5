import { getPlanAction, getSuggestedPlan, PAID_PLANS } from './plans';
import { createEntitlement } from '../../test/factories';
import { createPaidEntitlement } from '../../test/fakes/purchaseVerifier';

const ENTITLEMENTS = {
  free: createEntitlement(),
  freeExhausted: createEntitlement({ remainingCount: 0 }),
  home: createPaidEntitlement('home'),
  homeExhausted: createPaidEntitlement('home', { remainingCount: 0 }),
  pro: createPaidEntitlement('pro'),
  downgrading: createPaidEntitlement('pro', { nextPlan: 'home' }),
  cancelled: createPaidEntitlement('home', { nextPlan: 'free' }),
  gracePeriod: createPaidEntitlement('home', { hasPaymentProblem: true }),
  onHold: createEntitlement({ store: 'app_store', hasPaymentProblem: true }),
  paused: createEntitlement({ store: 'app_store' }),
  otherStore: createPaidEntitlement('home', { store: 'google_play' }),
  pausedInOtherStore: createEntitlement({ store: 'google_play' }),
};

describe('getPlanAction', () => {
  it.each([
    ['free', ['subscribe', 'subscribe']],
    ['home', ['current', 'upgrade']],
    ['pro', ['downgrade', 'current']],
    ['downgrading', ['scheduled', 'current']],
    ['cancelled', ['resume', 'upgrade']],
    ['gracePeriod', ['fixPayment', 'fixPayment']],
    ['onHold', ['fixPayment', 'fixPayment']],
    ['paused', ['resume', 'resume']],
    ['otherStore', ['managePlan', 'managePlan']],
    ['pausedInOtherStore', ['managePlan', 'managePlan']],
  ] as const)('for %s, returns %j for home and pro', (name, expectedActions) => {
    const actions = PAID_PLANS.map((plan) => getPlanAction(ENTITLEMENTS[name], plan, 'app_store'));

    expect(actions).toEqual(expectedActions);
  });
});

describe('getSuggestedPlan', () => {
  it.each([
    ['freeExhausted', 'home'],
    ['home', 'home'],
    ['homeExhausted', 'pro'],
    ['pro', 'pro'],
  ] as const)('for %s, returns %s', (name, expectedPlan) => {
    expect(getSuggestedPlan(ENTITLEMENTS[name])).toBe(expectedPlan);
  });
});
