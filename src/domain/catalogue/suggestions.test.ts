import { getStarterNames, suggestIngredients } from './suggestions';

describe('suggestIngredients', () => {
  it('lists earlier names before the catalogue', () => {
    expect(suggestIngredients('tom', ['rice', 'cherry tomatoes'], 'en').slice(0, 2)).toEqual([
      'cherry tomatoes',
      'tomatoes',
    ]);
  });

  it("lists the user's language before English", () => {
    expect(suggestIngredients('spi', [], 'de')).toEqual(['Spinat', 'braai spice']);
  });

  it('lists the start of a name before a later word and the middle of a word', () => {
    expect(suggestIngredients('melon', [], 'en')).toEqual(['melon', 'watermelon']);
  });

  it("suggests a food once, in the user's own spelling", () => {
    expect(suggestIngredients('avo', ['Avo', 'avos'], 'en')).toEqual(['Avo']);
  });

  it('ignores case and diacritics', () => {
    expect(suggestIngredients('EPIN', [], 'fr')).toEqual(['épinards']);
  });

  it('returns at most six names', () => {
    expect(suggestIngredients('c', [], 'en')).toHaveLength(6);
  });

  it.each(['', '  ', 'xyzzy'])('has no suggestion for "%s"', (query) => {
    expect(suggestIngredients(query, ['rice'], 'en')).toEqual([]);
  });
});

describe('getStarterNames', () => {
  it.each([
    ['en', ['eggs', 'onions', 'rice', 'chicken', 'potatoes']],
    ['zu', ['amaqanda', 'u-anyanisi', 'irayisi', 'inkukhu', 'amazambane']],
    ['ja', ['eggs', 'onions', 'rice', 'chicken', 'potatoes']],
  ])('%s: returns five names', (language, expectedNames) => {
    expect(getStarterNames(language)).toEqual(expectedNames);
  });
});
