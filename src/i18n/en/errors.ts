import type { ApiErrorCode } from '../../api/apiError';

const SERVER_PROBLEM = 'Something went wrong on our side. Try again in a moment.';
const UNREADABLE_PHOTO = 'We couldn’t read that photo. Try another one.';

export const errors = {
  offline: 'You’re offline',
  timeout: 'That took too long. Check your connection and try again.',
  network_error: 'We couldn’t reach Threepot. Check your connection and try again.',
  cancelled: 'Cancelled.',
  invalid_response: SERVER_PROBLEM,
  invalid_request: SERVER_PROBLEM,
  internal_error: SERVER_PROBLEM,
  database_unavailable: SERVER_PROBLEM,
  payload_too_large: SERVER_PROBLEM,
  not_found: 'We couldn’t find that any more.',
  rate_limited: 'That’s a lot of tries. Wait a while and try again.',

  invalid_code: 'That code doesn’t match. Check it and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  too_many_attempts: 'Too many wrong tries. Ask for a new code.',
  mail_unavailable: 'We couldn’t send the e-mail. Check the address and try again.',
  unauthorized: 'Please sign in again. Your changes are still on this phone.',
  account_deleted: 'Your account and its data have been deleted.',

  quota_exhausted: 'You’ve used all your rounds.',
  generation_failed: 'We couldn’t come up with ideas just now. That didn’t use a round.',
  generation_pending: 'Your last round is still cooking. It will appear under Ideas.',
  failed_generation_limit_reached:
    'Too many rounds have failed today. None of them counted. Try again tomorrow.',

  detection_failed: 'We couldn’t look at your photo just now. Try again in a moment.',
  detection_limit_reached: 'You’ve used today’s photos. You can still type your ingredients.',
  photo_corrupt: UNREADABLE_PHOTO,
  photo_empty: UNREADABLE_PHOTO,
  photo_not_jpeg: UNREADABLE_PHOTO,
  photo_too_large: UNREADABLE_PHOTO,

  invalid_purchase: 'The store has no active Threepot plan for that purchase.',
  purchase_owned_by_other_account:
    'That plan belongs to another Threepot account. Sign in with its e-mail address to use it.',
  purchase_pending: 'The store hasn’t taken the payment yet. Your plan starts as soon as it does.',
  store_unavailable: 'We couldn’t check your plan with the store. Try again in a moment.',
  store_not_configured: 'Plans from this store can’t be confirmed right now. Try again later.',
} as const satisfies Record<ApiErrorCode, string>;
