/** The store account's latest transaction. It outlasts a restart and a sign-out. */
export const TRANSACTION_KEY = 'fakeStore.transaction';

/** Set it to `unavailable` or `slow` in a browser's local storage to see those states of Plans. */
export const PRICE_MODE_KEY = 'fakeStore.priceMode';
