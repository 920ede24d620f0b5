import { getCountryCurrency, isCountryCode } from './countries';
import { LANGUAGES, selectLanguage } from './languages';
import type { Profile } from './types';

/** The profile fields that both Setup and Settings edit. */
export type Preferences = Pick<
  Profile,
  'country' | 'currency' | 'language' | 'diet' | 'allergens' | 'servingCount'
>;

export interface NumberRange {
  min: number;
  max: number;
  step: number;
}

export const SERVING_COUNT_RANGE: NumberRange = { min: 1, max: 12, step: 1 };
export const SPEECH_RATE_RANGE: NumberRange = { min: 0.5, max: 1.5, step: 0.1 };

const DEFAULT_SERVING_COUNT = 2;

/** Adds `increment` to `value` within `range`, without floating-point residue. */
export function incrementValue(value: number, increment: number, range: NumberRange): number {
  const sum = Number((value + increment).toFixed(2));
  return Math.min(Math.max(sum, range.min), range.max);
}

/** `locales` are the device's, most preferred first. */
export function createDefaultPreferences(
  locales: { languageTag: string; regionCode: string | null }[],
): Preferences {
  const language = selectLanguage(locales.map((locale) => locale.languageTag));
  const deviceCountry = locales.map((locale) => locale.regionCode).find(isCountryCode);
  const country = deviceCountry ?? LANGUAGES[language].likelyCountry;
  return {
    country,
    currency: getCountryCurrency(country),
    language,
    diet: 'none',
    allergens: [],
    servingCount: DEFAULT_SERVING_COUNT,
  };
}
