import * as fc from 'fast-check';

import { CATALOGUE_LANGUAGES, getFoodNames } from './catalogue/aliases';
import { FOODS } from './catalogue/foods';
import { formatIngredientEntries, parseIngredientEntries } from './ingredientEntry';
import { sanitizeText } from './text';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 300 };

const catalogueNames = CATALOGUE_LANGUAGES.flatMap((language) =>
  Object.keys(FOODS).flatMap((englishName) => getFoodNames(englishName, language)),
);

const entryLists = fc.array(
  fc.record({
    name: fc.constantFrom(...catalogueNames, '2% milk', '7up', 'mac and cheese', '鸡蛋', 'حليب'),
    quantityText: fc.constantFrom(null, '6', '½', '1,5 kg', '2 x 400g tins', '4-5', '٣', '2 dozen'),
    isLeftover: fc.boolean(),
  }),
);

function createTextArbitrary(...units) {
  return fc.string({ unit: fc.oneof(...units), maxLength: 40, size: 'max' });
}

const listSyntax = fc.constantFrom(
  ' ',
  ' ',
  ', ',
  ';',
  '. ',
  '/',
  '-',
  '(',
  ')',
  ' and ',
  '\n',
  '\t',
);
const quantityParts = fc.constantFrom('6', '1,5', '½', ' kg ', ' x ', ' half a ', ' tin of ', '%');
const arbitraryText = createTextArbitrary(
  listSyntax,
  quantityParts,
  fc.constantFrom('eggs', 'cloves', ' leftover ', ':', '*', '🥚', '\uD83E', '\u200D'),
  fc.string({ unit: 'binary', maxLength: 2 }),
);

describe('parseIngredientEntries', () => {
  it('parses a list of names, quantities and leftovers', () => {
    expect(parseIngredientEntries('6 eggs, 1,5 kg mince, half a cabbage, leftover rice')).toEqual([
      { name: 'eggs', quantityText: '6', isLeftover: false },
      { name: 'mince', quantityText: '1,5 kg', isLeftover: false },
      { name: 'cabbage', quantityText: 'half', isLeftover: false },
      { name: 'rice', quantityText: null, isLeftover: true },
    ]);
  });

  it.each(['', ' \n\t', ', ; -', '\u200B', '👍'])('finds no entry in %j', (text) => {
    expect(parseIngredientEntries(text)).toEqual([]);
  });

  it('leaves every name that can be suggested unchanged', () => {
    const changedNames = catalogueNames.filter(
      (name) => parseIngredientEntries(name)[0].name !== name,
    );

    expect(changedNames).toEqual([]);
  });

  it('returns only sanitized, non-empty text for any input', () => {
    const property = fc.property(arbitraryText, (text) => {
      const values = parseIngredientEntries(text).flatMap(({ name, quantityText }) =>
        quantityText === null ? [name] : [name, quantityText],
      );

      expect(values).toEqual(values.map(sanitizeText).filter(Boolean));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('drops no food name, whatever surrounds it', () => {
    const foodNames = /kohlrabi|eggs|творог|豆腐/g;
    const foods = fc.constantFrom(' kohlrabi ', ' eggs ', ' творог ', '豆腐');
    const property = fc.property(createTextArbitrary(foods, listSyntax, quantityParts), (text) => {
      // With a bullet on every line, no line is a title.
      const entries = parseIngredientEntries(text.replace(/^/gm, '• '));

      expect(
        entries
          .map(({ name }) => name)
          .join()
          .match(foodNames),
      ).toEqual(text.match(foodNames));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('parses a pasted list as it parses comma-separated text', () => {
    const prefixes = fc.constantFrom(
      '',
      '- ',
      '• ',
      '- [x] ',
      '1. ',
      '🛒 ',
      '[1/2/26, 18:04] Jo: ',
    );
    const lineBreaks = fc.constantFrom('\n', '\r\n', '\n\n', ',\n', '\u2028');
    const property = fc.property(entryLists, prefixes, lineBreaks, (entries, prefix, lineBreak) => {
      const lines = entries.map((entry) => prefix + formatIngredientEntries([entry]));

      expect(parseIngredientEntries(lines.join(lineBreak))).toEqual(entries);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('formatIngredientEntries', () => {
  it.each([
    '6 eggs, 2 cups leftover rice, milk',
    'tin of beans',
    'mchele (kilo 2)',
    'leftovers',
    'rice\n500 g',
  ])('writes the entries of %j as they were typed', (text) => {
    expect(formatIngredientEntries(parseIngredientEntries(text))).toBe(text);
  });

  it('returns text that parses to the same entries', () => {
    const property = fc.property(entryLists, (entries) => {
      expect(parseIngredientEntries(formatIngredientEntries(entries))).toEqual(entries);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
