import { createLanguageOptions, selectLanguage } from './languages';
import { searchOptions } from './optionSearch';

describe('selectLanguage', () => {
  it.each([
    ['zu-ZA', 'zu'],
    ['nso-ZA', 'nso'],
    ['pt', 'pt'],
    ['zh', 'zh-Hans'],
    ['zh-CN', 'zh-Hans'],
    ['zh-Hans-HK', 'zh-Hans'],
    ['zh-TW', 'zh-Hant'],
    ['zh-Hant-US', 'zh-Hant'],
    ['yue-HK', 'zh-Hant'],
    ['no', 'nb'],
    ['nn-NO', 'nb'],
    ['tl-PH', 'fil'],
    ['iw-IL', 'he'],
    ['in-ID', 'id'],
  ])('maps %s to %s', (languageTag, expectedLanguage) => {
    expect(selectLanguage([languageTag])).toBe(expectedLanguage);
  });

  it('skips an unsupported language', () => {
    expect(selectLanguage(['ca-ES', 'es-ES', 'en-GB'])).toBe('es');
  });

  it('defaults to English', () => {
    expect(selectLanguage(['is-IS'])).toBe('en');
  });
});

describe('language search', () => {
  it.each([
    ['zulu', 'zu'],
    ['isizu', 'zu'],
    ['tshivenda', 've'],
    ['sotho', 'st'],
    ['pedi', 'nso'],
    ['francais', 'fr'],
    ['German', 'de'],
    ['farsi', 'fa'],
    ['tagalog', 'fil'],
    ['chinese', 'zh-Hans'],
    ['chinese trad', 'zh-Hant'],
    ['عربي', 'ar'],
  ])('ranks the intended language first for %j', (query, expectedLanguage) => {
    expect(searchOptions(createLanguageOptions(), query)[0]?.value).toBe(expectedLanguage);
  });
});
