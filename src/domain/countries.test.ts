import { createCountryOptions, getCountryCurrency } from './countries';
import { searchOptions } from './optionSearch';

const options = createCountryOptions();

function searchCountries(query: string) {
  return searchOptions(options, query).map((option) => option.value);
}

describe('getCountryCurrency', () => {
  it.each([
    ['ZA', 'ZAR'],
    ['NA', 'NAD'],
    ['CH', 'CHF'],
    ['JP', 'JPY'],
    ['AQ', 'USD'],
  ])('maps %s to %s', (country, expectedCurrency) => {
    expect(getCountryCurrency(country)).toBe(expectedCurrency);
  });
});

describe('country search', () => {
  it.each([
    ['USA', 'US'],
    ['u.s.a.', 'US'],
    ['America', 'US'],
    ['UK', 'GB'],
    ['scotland', 'GB'],
    ['ukr', 'UA'],
    ['  SOUTH  afr ', 'ZA'],
    ['suid afrika', 'ZA'],
    ['Deutschland', 'DE'],
    ['osterreich', 'AT'],
    ['Côte d’Ivoire', 'CI'],
    ['St. Lucia', 'LC'],
    ['trinidad & tobago', 'TT'],
    ['Turkey', 'TR'],
    ['india', 'IN'],
    ['korea', 'KR'],
    ['zealand', 'NZ'],
    ['per', 'PE'],
    ['日本', 'JP'],
    ['مصر', 'EG'],
  ])('ranks the intended country first for %j', (query, expectedCountry) => {
    expect(searchCountries(query)[0]).toBe(expectedCountry);
  });

  it('ranks each country first for its own label', () => {
    const misrankedOptions = options.filter(
      ({ label, value }) => searchCountries(label)[0] !== value,
    );

    expect(misrankedOptions).toEqual([]);
  });

  it('lists each match once', () => {
    expect(searchCountries('niger')).toEqual(['NE', 'NG']);
  });

  it('returns every option in order for a blank query', () => {
    expect(searchOptions(options, ' ')).toEqual(options);
  });

  it('returns nothing for an unknown name', () => {
    expect(searchCountries('Narnia')).toEqual([]);
  });
});
