import {
  capitalizeName,
  compareNames,
  countCodePoints,
  matchesSearchQuery,
  normalizeDigits,
  sanitizeText,
} from './text';

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('🥚𩸽a')).toBe(3);
  });
});

describe('sanitizeText', () => {
  it.each([
    ['collapses and trims white space', ' brown\u00A0\t\u3000bread\r\n', 'brown bread'],
    ['composes NFD', 'A\u0308pfel', 'Äpfel'],
    ['removes control characters', 'ri\u0000ce\u007F', 'rice'],
    ['removes lone surrogates', '\uDC00rice\uD83E', 'rice'],
    ['removes invisible characters', '\uFEFF\u200Eto\u00ADma\u200Bto\u2060\uFFFC', 'tomato'],
    ['removes joiners from Latin text', '\u200Dri\u200Cce', 'rice'],
    ['keeps the ZWNJ of a Persian word', 'سیب\u200Cزمینی', 'سیب\u200Cزمینی'],
    ['keeps the ZWJ of an Indic word', 'क्\u200Dष', 'क्\u200Dष'],
    ['keeps a surrogate pair', '𩸽', '𩸽'],
  ])('%s', (_, text, expected) => {
    expect(sanitizeText(text)).toBe(expected);
  });
});

describe('normalizeDigits', () => {
  it.each(['059', '٠٥٩', '۰۵۹', '०५९', '০৫৯', '૦૫૯', '௦௫௯', '౦౫౯', '๐๕๙', '０５９', '𝟘𝟝𝟡'])(
    'converts %s',
    (digits) => {
      expect(normalizeDigits(`${digits} g`)).toBe('059 g');
    },
  );
});

describe('matchesSearchQuery', () => {
  it.each([
    ['Crème fraîche', 'CREME'],
    ['Côte d’Ivoire', "cote d'iv"],
    ['Tshivenḓa', 'venda'],
    ['Weißkohl', 'weiss'],
    ['masło', 'maslo'],
    ['İncir', 'incir'],
    ['γάλα', 'ΓΑΛΑ'],
    ['حَلِيب', 'حليب'],
    ['brown bread', ' bread  brown '],
    ['rice', ''],
  ])('finds "%s" for "%s"', (text, query) => {
    expect(matchesSearchQuery(text, query)).toBe(true);
  });

  it.each([
    ['brown bread', 'brown rice'],
    ['rice', '.*'],
    ['दाल', 'दिल'],
  ])('does not find "%s" for "%s"', (text, query) => {
    expect(matchesSearchQuery(text, query)).toBe(false);
  });
});

describe('compareNames', () => {
  it('ignores case', () => {
    expect(['Rice', 'beans', 'Apple'].sort(compareNames)).toEqual(['Apple', 'beans', 'Rice']);
  });

  it('sorts an accented letter with its base letter', () => {
    expect(['Zimt', 'Öl', 'Pilze'].sort(compareNames)).toEqual(['Öl', 'Pilze', 'Zimt']);
  });
});

describe('capitalizeName', () => {
  it.each([
    ['brown bread', 'Brown bread'],
    ['œufs', 'Œufs'],
    ['uJeqe', 'uJeqe'],
    ['7up', '7up'],
    ['', ''],
  ])('shows "%s" as "%s"', (name, expected) => {
    expect(capitalizeName(name)).toBe(expected);
  });
});
