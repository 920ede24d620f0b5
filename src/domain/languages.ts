import { createSearchOptions, type SearchOption } from './optionSearch';
import type { Language } from './types';

interface LanguageDetails {
  nativeName: string;
  englishName: string;
  /** From CLDR's likely subtags, for a device that reports no region. */
  likelyCountry: string;
}

export const LANGUAGES: Record<Language, LanguageDetails> = {
  af: { nativeName: 'Afrikaans', englishName: 'Afrikaans', likelyCountry: 'ZA' },
  en: { nativeName: 'English', englishName: 'English', likelyCountry: 'US' },
  nr: { nativeName: 'isiNdebele', englishName: 'Ndebele', likelyCountry: 'ZA' },
  nso: { nativeName: 'Sepedi', englishName: 'Northern Sotho', likelyCountry: 'ZA' },
  ss: { nativeName: 'siSwati', englishName: 'Swati', likelyCountry: 'ZA' },
  st: { nativeName: 'Sesotho', englishName: 'Sotho', likelyCountry: 'ZA' },
  tn: { nativeName: 'Setswana', englishName: 'Tswana', likelyCountry: 'ZA' },
  ts: { nativeName: 'Xitsonga', englishName: 'Tsonga', likelyCountry: 'ZA' },
  ve: { nativeName: 'Tshivenḓa', englishName: 'Venda', likelyCountry: 'ZA' },
  xh: { nativeName: 'isiXhosa', englishName: 'Xhosa', likelyCountry: 'ZA' },
  zu: { nativeName: 'isiZulu', englishName: 'Zulu', likelyCountry: 'ZA' },
  am: { nativeName: 'አማርኛ', englishName: 'Amharic', likelyCountry: 'ET' },
  ar: { nativeName: 'العربية', englishName: 'Arabic', likelyCountry: 'EG' },
  bg: { nativeName: 'Български', englishName: 'Bulgarian', likelyCountry: 'BG' },
  bn: { nativeName: 'বাংলা', englishName: 'Bengali', likelyCountry: 'BD' },
  cs: { nativeName: 'Čeština', englishName: 'Czech', likelyCountry: 'CZ' },
  da: { nativeName: 'Dansk', englishName: 'Danish', likelyCountry: 'DK' },
  de: { nativeName: 'Deutsch', englishName: 'German', likelyCountry: 'DE' },
  el: { nativeName: 'Ελληνικά', englishName: 'Greek', likelyCountry: 'GR' },
  es: { nativeName: 'Español', englishName: 'Spanish', likelyCountry: 'ES' },
  fa: { nativeName: 'فارسی', englishName: 'Persian', likelyCountry: 'IR' },
  fi: { nativeName: 'Suomi', englishName: 'Finnish', likelyCountry: 'FI' },
  fil: { nativeName: 'Filipino', englishName: 'Filipino', likelyCountry: 'PH' },
  fr: { nativeName: 'Français', englishName: 'French', likelyCountry: 'FR' },
  gu: { nativeName: 'ગુજરાતી', englishName: 'Gujarati', likelyCountry: 'IN' },
  ha: { nativeName: 'Hausa', englishName: 'Hausa', likelyCountry: 'NG' },
  he: { nativeName: 'עברית', englishName: 'Hebrew', likelyCountry: 'IL' },
  hi: { nativeName: 'हिन्दी', englishName: 'Hindi', likelyCountry: 'IN' },
  hr: { nativeName: 'Hrvatski', englishName: 'Croatian', likelyCountry: 'HR' },
  hu: { nativeName: 'Magyar', englishName: 'Hungarian', likelyCountry: 'HU' },
  id: { nativeName: 'Bahasa Indonesia', englishName: 'Indonesian', likelyCountry: 'ID' },
  ig: { nativeName: 'Igbo', englishName: 'Igbo', likelyCountry: 'NG' },
  it: { nativeName: 'Italiano', englishName: 'Italian', likelyCountry: 'IT' },
  ja: { nativeName: '日本語', englishName: 'Japanese', likelyCountry: 'JP' },
  ko: { nativeName: '한국어', englishName: 'Korean', likelyCountry: 'KR' },
  ms: { nativeName: 'Bahasa Melayu', englishName: 'Malay', likelyCountry: 'MY' },
  nb: { nativeName: 'Norsk bokmål', englishName: 'Norwegian', likelyCountry: 'NO' },
  nl: { nativeName: 'Nederlands', englishName: 'Dutch', likelyCountry: 'NL' },
  pl: { nativeName: 'Polski', englishName: 'Polish', likelyCountry: 'PL' },
  pt: { nativeName: 'Português', englishName: 'Portuguese', likelyCountry: 'BR' },
  ro: { nativeName: 'Română', englishName: 'Romanian', likelyCountry: 'RO' },
  ru: { nativeName: 'Русский', englishName: 'Russian', likelyCountry: 'RU' },
  sn: { nativeName: 'chiShona', englishName: 'Shona', likelyCountry: 'ZW' },
  sv: { nativeName: 'Svenska', englishName: 'Swedish', likelyCountry: 'SE' },
  sw: { nativeName: 'Kiswahili', englishName: 'Swahili', likelyCountry: 'TZ' },
  ta: { nativeName: 'தமிழ்', englishName: 'Tamil', likelyCountry: 'IN' },
  te: { nativeName: 'తెలుగు', englishName: 'Telugu', likelyCountry: 'IN' },
  th: { nativeName: 'ไทย', englishName: 'Thai', likelyCountry: 'TH' },
  tr: { nativeName: 'Türkçe', englishName: 'Turkish', likelyCountry: 'TR' },
  uk: { nativeName: 'Українська', englishName: 'Ukrainian', likelyCountry: 'UA' },
  ur: { nativeName: 'اردو', englishName: 'Urdu', likelyCountry: 'PK' },
  vi: { nativeName: 'Tiếng Việt', englishName: 'Vietnamese', likelyCountry: 'VN' },
  yo: { nativeName: 'Yorùbá', englishName: 'Yoruba', likelyCountry: 'NG' },
  'zh-Hans': { nativeName: '简体中文', englishName: 'Simplified Chinese', likelyCountry: 'CN' },
  'zh-Hant': { nativeName: '繁體中文', englishName: 'Traditional Chinese', likelyCountry: 'TW' },
};

const SEARCH_ALIASES: Partial<Record<Language, string[]>> = {
  bn: ['Bangla'],
  es: ['Castellano'],
  fa: ['Farsi'],
  fil: ['Tagalog'],
  hi: ['हिंदी'],
  nl: ['Flemish', 'Vlaams'],
  nso: ['Sesotho sa Leboa'],
  ss: ['Swazi'],
  st: ['Southern Sotho'],
  'zh-Hans': ['Mandarin', 'Chinese', '中文'],
  'zh-Hant': ['Cantonese', 'Taiwanese Mandarin'],
};

/** Legacy and related subtags that devices report. */
const LANGUAGES_BY_SUBTAG: Partial<Record<string, Language>> = {
  in: 'id',
  iw: 'he',
  nn: 'nb',
  no: 'nb',
  tl: 'fil',
};

const CHINESE_SUBTAGS = ['zh', 'yue'];
const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'hk', 'mo', 'tw'];

function isLanguage(code: string): code is Language {
  return code in LANGUAGES;
}

function matchLanguageTag(languageTag: string): Language | undefined {
  const [primarySubtag = '', scriptOrRegion = ''] = languageTag.toLowerCase().split('-');
  if (CHINESE_SUBTAGS.includes(primarySubtag)) {
    return TRADITIONAL_CHINESE_SUBTAGS.includes(scriptOrRegion) ? 'zh-Hant' : 'zh-Hans';
  }
  return isLanguage(primarySubtag) ? primarySubtag : LANGUAGES_BY_SUBTAG[primarySubtag];
}

/** Returns the first supported language of the BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: string[]): Language {
  return languageTags.map(matchLanguageTag).find(Boolean) ?? 'en';
}

export function createLanguageOptions(): SearchOption<Language>[] {
  const languages = Object.keys(LANGUAGES).filter(isLanguage);
  return createSearchOptions(
    languages.map((language) => {
      const { nativeName, englishName } = LANGUAGES[language];
      return {
        value: language,
        label: nativeName === englishName ? nativeName : `${nativeName} · ${englishName}`,
        names: [nativeName, englishName, ...(SEARCH_ALIASES[language] ?? [])],
      };
    }),
  );
}
