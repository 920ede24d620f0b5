import { formatCost } from './formatCost';

describe('formatCost', () => {
  it.each([
    [850, 'JPY', 0, 'JP', /^¥850$/],
    [850, 'JPY', 0, 'ZA', /^¥850$/],
    // The separators of en-ZA differ between CLDR versions.
    [4550, 'ZAR', 2, 'ZA', /^R\s?45[,.]50$/],
    [8600, 'ZAR', 2, 'ZA', /^R\s?86$/],
    [4550, 'ZAR', 2, 'GB', /^R\s?45\.50$/],
    [123_405, 'USD', 2, 'US', /^\$1,234\.05$/],
    [12_000, 'THB', 2, 'TH', /^฿120$/],
    [1250, 'KWD', 3, 'KW', /^KWD\s1\.250$/],
    [0, 'GBP', 2, 'GB', /^£0$/],
  ])(
    'formats %i minor units of %s with exponent %i for %s',
    (costMinor, currency, currencyExponent, country, expectedPattern) => {
      expect(formatCost({ costMinor, currency, currencyExponent }, country)).toMatch(
        expectedPattern,
      );
    },
  );
});
