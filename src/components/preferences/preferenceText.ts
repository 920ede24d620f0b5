import { formatCurrencyName, getCountryCurrency } from '../../domain/countries';
import { LANGUAGES } from '../../domain/languages';
import type { Preferences } from '../../domain/preferences';
import { capitalizeName } from '../../domain/text';
import type { Allergen, Language } from '../../domain/types';
import { i18n } from '../../i18n/i18n';

function formatAllergens(allergens: Allergen[]): string | null {
  const [firstAllergen] = allergens;
  if (!firstAllergen) return null;
  if (allergens.length > 1) {
    return i18n.t('settings.diet.severalAllergens', { count: allergens.length });
  }
  const allergen = i18n.t(`settings.allergens.${firstAllergen}`).toLowerCase();
  return i18n.t('settings.diet.oneAllergen', { allergen });
}

/** "None", "Vegan", "No peanuts" or "Vegan, 3 allergies". */
export function formatDietSummary({ diet, allergens }: Preferences): string {
  const dietText = i18n.t(`settings.diets.${diet}`);
  const allergenText = formatAllergens(allergens);
  if (!allergenText) return dietText;
  return diet === 'none' ? capitalizeName(allergenText) : `${dietText}, ${allergenText}`;
}

export function formatCurrencyNote(country: string): string {
  const currency = formatCurrencyName(getCountryCurrency(country));
  return i18n.t('settings.country.note', { currency });
}

export function formatLanguageNote(language: Language): string {
  return i18n.t('settings.language.note', { language: LANGUAGES[language].nativeName });
}
