const DATE_LOCALE = 'en-GB';

/** "3 March", in the phone's time zone. */
export function formatDayAndMonth(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString(DATE_LOCALE, { day: 'numeric', month: 'long' });
}

/** "3 March 2027", in the phone's time zone. */
export function formatFullDate(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString(DATE_LOCALE, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}
