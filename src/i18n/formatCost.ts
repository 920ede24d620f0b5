import type { Recipe } from '../domain/types';

type Cost = Pick<Recipe, 'costMinor' | 'currency' | 'currencyExponent'>;

/** "R 45,50", "R 86" or "¥850", with the separators of `country` (ISO 3166-1 alpha-2). */
export function formatCost(
  { costMinor, currency, currencyExponent }: Cost,
  country: string,
): string {
  const costMajor = costMinor / 10 ** currencyExponent;
  const fractionDigitCount = Number.isInteger(costMajor) ? 0 : currencyExponent;
  return new Intl.NumberFormat(`en-${country}`, {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  }).format(costMajor);
}
