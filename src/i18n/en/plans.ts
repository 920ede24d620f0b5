import { errors } from './errors';

export const plans = {
  title: 'Plans',
  seeIdeas: 'See your 3 ideas',
  names: { free: 'Free', home: 'Home', pro: 'Pro' },
  stores: { app_store: 'the App Store', google_play: 'Google Play' },
  planBadge: '{{plan}} plan',
  roundsLeft: '{{remainingCount}} of {{periodLimit}} rounds\u00A0left',
  status: {
    none: 'See plans for more',
    renewing: 'Resets on {{date}}',
    changing: 'Changes to {{nextPlan}} on {{date}}',
    cancelled: 'Ends on {{date}}',
    gracePeriod: 'Payment needed by {{date}}',
    onHold: 'Your paid plan is on hold',
    inactive: 'Your paid plan isn’t active',
  },
  summary: {
    badge: '{{plan}} plan · {{remainingCount}} left',
    roundExplanation: 'Each round gives you three dishes.',
    freeTitle: 'Keep the ideas coming',
    exhaustedTitle: 'That’s all {{periodLimit}} rounds',
    freeRemaining: 'You have {{remainingCount}} of your {{periodLimit}} free rounds left.',
    freeExhausted: 'You’ve used your {{periodLimit}} free rounds.',
  },
  card: {
    rounds: '{{periodLimit}} rounds a month',
    dailyRounds: { home: 'About two a day', pro: 'About six a day' },
    period: 'a month',
    current: 'Current',
    next: 'Next',
  },
  terms:
    'Renews every month until you cancel in your store account. Unused rounds don’t carry over; failed ones never count. Your kitchen, list and recipes stay free.',
  purchase: {
    subscribe: {
      label: 'Subscribe to {{plan}}',
      terms: '{{price}} a month, renewing until you cancel.',
    },
    upgrade: {
      label: 'Upgrade to {{plan}}',
      terms: 'Starts now, with credit for unused days.\n{{price}} a month until you cancel.',
    },
    downgrade: {
      label: 'Switch to {{plan}}',
      terms: 'Starts on {{date}}. No charge today.\n{{price}} a month until you cancel.',
    },
  },
  progress: {
    loading: 'Getting prices…',
    purchasing: 'Waiting for the store…',
    confirming: 'Confirming your plan…',
    restoring: 'Looking for your plan…',
  },
  actions: {
    confirmPayment: 'Confirm my payment',
    fixPayment: 'Fix my payment',
    resume: 'Resume my plan',
    current: 'You’re on {{plan}}',
    scheduled: 'Starts on {{date}}',
    restore: 'Restore',
    manage: 'Manage',
    managePlan: 'Manage my plan',
  },
  notices: {
    offline: 'You’re offline. Connect to choose a plan.',
    storeUnavailable:
      'The store isn’t available on this phone right now. Check that you’re signed in to it.',
    otherStore: 'You pay for your plan through {{store}}. Change it there, so you don’t pay twice.',
    paymentProblem: 'Your last payment didn’t go through. Update your details in {{store}}.',
    unconfirmed: 'Your payment is safe. We’re still confirming it, so you needn’t pay again.',
    otherAccount: errors.purchase_owned_by_other_account,
    pending: 'Waiting for approval. Your plan starts as soon as the store takes the payment.',
    unchanged: 'The store hasn’t changed your plan yet. If you’ve paid, tap Restore in a minute.',
  },
  toasts: {
    purchaseFailed: 'The purchase didn’t go through. Try again, or check your store account.',
    storeFailed: 'We couldn’t reach the store. Try again in a moment.',
    nothingToRestore: 'This store account has no active plan to restore.',
    planActive: 'Your {{plan}} plan is active.',
  },
  success: {
    startedTitle: 'Welcome to {{plan}}',
    startedMessage: 'You have {{remainingCount}} rounds of ideas to use by {{date}}.',
    scheduledTitle: '{{plan}} starts on {{date}}',
    scheduledMessage: 'Until then you keep {{currentPlan}} and the rounds you have left.',
    close: 'Let’s cook',
  },
} as const;
