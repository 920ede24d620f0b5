import { i18n } from '../../i18n/i18n';

export function formatSpeechRate(rate: number): string {
  return i18n.t('settings.speechRate.value', { rate });
}
