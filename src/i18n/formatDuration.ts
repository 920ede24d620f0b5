import { i18n } from './i18n';

const MINUTES_PER_HOUR = 60;

/** "45 min", "2 h" or "1 h 30 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return i18n.t('recipe.duration.minutes', { minutes });
  if (minutes === 0) return i18n.t('recipe.duration.hours', { hours });
  return i18n.t('recipe.duration.hoursAndMinutes', { hours, minutes });
}
