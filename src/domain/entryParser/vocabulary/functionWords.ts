import type { Vocabulary } from '../matchers';

export const ARTICLES: Vocabulary = { en: 'a, an', af: "'n, n, ŉ" };

/** What stands between a quantity and its name. */
export const PARTITIVES: Vocabulary = {
  en: 'of, of a, of an, of the',
  de: 'vom, von',
  fr: "de, d', du, de la, de l'",
  it: 'di',
  ja: 'の',
  'zh-Hans': '的',
};

/** Czech "a", Filipino "at" and Swahili "na" are left out: they are prepositions elsewhere. */
export const CONJUNCTIONS: Vocabulary = {
  symbols: '&, +',
  en: 'and',
  de: 'und',
  es: 'y',
  fr: 'et',
  it: 'e, ed',
  nl: 'en',
  am: 'እና',
  ar: 'و',
  bn: 'এবং, ও, আর',
  da: 'og',
  el: 'και',
  fi: 'ja',
  gu: 'અને',
  hi: 'और',
  hu: 'és',
  id: 'dan',
  ja: 'と',
  ko: '그리고, 및',
  pl: 'i, oraz',
  ro: 'și',
  ru: 'и',
  sv: 'och',
  ta: 'மற்றும்',
  te: 'మరియు',
  tr: 've',
  uk: 'і, та',
  ur: 'اور',
  vi: 'và',
  yo: 'àti',
  'zh-Hans': '和',
};

/** Polish "i" is "and", but the Scandinavian one is "in". */
export const PREPOSITIONAL_PHRASES: Vocabulary = {
  da: 'i olie, i vand, i tern',
  nb: 'i olje, i vann, i tomat, i tomatsaus, i skiver, i lake',
  sv: 'i olja, i vatten, i tomatsås, i skivor, i bitar',
};

/** Dictated words before an item that say nothing about it. */
export const LEADING_FILLERS: Vocabulary = {
  en: `and, &, also, plus, then, some, i have, i have got, i've got, i got, i also have,
    we have, we have got, we've got, there is, there's, there are, i need, we need, need, buy,
    get, please, can you, could you`,
  af: 'ek het, ons het',
  de: 'und, ich habe, wir haben, noch',
  es: 'y, tengo, tenemos',
  fr: "et, j'ai, il y a, du, des, de la, de l'",
  it: 'abbiamo',
  nl: 'en, ik heb, we hebben',
  pt: 'tenho, temos',
  th: 'และ',
};

export const TRAILING_FILLERS: Vocabulary = { en: 'left, please, thanks, etc' };

/** A full stop after one of these does not end an item. */
export const ABBREVIATIONS: Vocabulary = {
  en: 'mrs, med, lge, choc, veg, org',
  de: 'geh, gem, getr',
};

export const LEFTOVER_ADJECTIVES: Vocabulary = {
  en: `leftover, left over, left-over, last night's, yesterday's, from last night, from yesterday`,
  zu: 'okusele, esele, asele, elisele, esisele, ezisele, olusele, osele',
  af: 'oorskiet',
  de: `rest, restliche, restlicher, restliches, übrig, übrige, übriger, übriges, übrig geblieben,
    übrig gebliebene, übrig gebliebener, übrig gebliebenes, übriggebliebene, übriggebliebener,
    übriggebliebenes`,
  es: 'sobrante, sobrantes',
  fr: 'restant, restante, restants, restantes',
  it: 'avanzato, avanzata, avanzati, avanzate',
  nl: 'overgebleven',
  pt: 'que sobrou',
};

/** Unlike the adjectives, one of these alone is an item. */
export const LEFTOVER_NOUNS: Vocabulary = {
  en: 'leftovers, left overs, left-overs',
  zu: 'insalela, izinsalela',
  af: 'oorskietkos, oorblyfsels',
  de: 'ein rest, reste',
  es: 'sobra, sobras, resto, restos',
  fr: 'un reste, restes, un restant',
  it: 'avanzo, avanzi',
  nl: 'restje, een restje, restjes, kliekje, kliekjes',
};
