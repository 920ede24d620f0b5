import { CATALOGUE_LANGUAGES, getFoodNames } from './aliases';
import { findFood, getEnglishName } from './foodLookup';
import { FOODS } from './foods';

describe('findFood', () => {
  it('returns the English name, aisle and picture', () => {
    expect(findFood('Milch', 'de')).toEqual({
      englishName: 'milk',
      category: 'dairy',
      illustration: 'milk',
    });
  });
});

describe('getEnglishName', () => {
  it.each([
    ['en', 'Egg', 'eggs'],
    ['en', 'brinjals', 'eggplant'],
    ['en', 'wors', 'boerewors'],
    ['zu', 'isitambu', 'samp'],
    ['af', 'ui', 'onions'],
    ['de', 'Apfel', 'apples'],
    ['fr', 'raisins', 'grapes'],
    ['ja', 'rice', 'rice'],
  ])('%s: translates "%s" to "%s"', (language, name, expectedName) => {
    expect(getEnglishName(name, language)).toBe(expectedName);
  });

  it.each(['brown bread', 'cooked rice', 'cherry tomatoes', 'Milch', 'constructor', ''])(
    'has no English name for "%s"',
    (name) => {
      expect(getEnglishName(name, 'en')).toBeNull();
    },
  );

  it.each(CATALOGUE_LANGUAGES)('%s: resolves every alias to its own food', (language) => {
    const ambiguousNames = Object.keys(FOODS).flatMap((englishName) =>
      getFoodNames(englishName, language).filter(
        (name) => getEnglishName(name, language) !== englishName,
      ),
    );

    expect(ambiguousNames).toEqual([]);
  });
});
