import { countries, getCountryDataList, type ICountry, type ICurrency } from 'countries-list';
import { currencies } from 'countries-list/currencies';

import { createSearchOptions, type SearchOption } from './optionSearch';

const COUNTRIES_BY_CODE: Partial<Record<string, ICountry>> = countries;
const CURRENCIES_BY_CODE: Partial<Record<string, ICurrency>> = currencies;

/** For Antarctica, which has no currency. */
const FALLBACK_CURRENCY = 'USD';

/** Common names that countries-list lacks. */
const SEARCH_ALIASES: Partial<Record<string, string[]>> = {
  BD: ['বাংলাদেশ'],
  BE: ['Belgique', 'Belgien'],
  CH: ['Suisse', 'Svizzera'],
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland'],
  IN: ['Bharat'],
  KR: ['Korea', '한국'],
  NZ: ['NZ', 'Aotearoa'],
  PK: ['پاکستان'],
  SA: ['KSA'],
  TW: ['台灣', '台湾'],
  ZA: ['SA', 'RSA', 'Mzansi', 'Suid-Afrika', 'iNingizimu Afrika', 'Afrika Borwa'],
};

export function isCountryCode(code: string | null): code is string {
  return code !== null && code in countries;
}

export function getCountryName(country: string): string {
  return COUNTRIES_BY_CODE[country]?.name ?? country;
}

export function getCountryCurrency(country: string): string {
  return COUNTRIES_BY_CODE[country]?.currency[0] ?? FALLBACK_CURRENCY;
}

/** "South African Rand (R)". */
export function formatCurrencyName(currency: string): string {
  const details = CURRENCIES_BY_CODE[currency];
  return details ? `${details.name} (${details.symbol})` : currency;
}

export function createCountryOptions(): SearchOption<string>[] {
  return createSearchOptions(
    getCountryDataList().map(({ iso2, name, native, alias = [] }) => ({
      value: iso2,
      label: name,
      names: [name, name.replace('Saint', 'St'), native, ...alias, ...(SEARCH_ALIASES[iso2] ?? [])],
    })),
  );
}
