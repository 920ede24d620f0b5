import type { Vocabulary } from '../matchers';

/** Number words that are a food or a common word in another language are left out. */
export const NUMBER_WORDS: Vocabulary = {
  en: `one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen,
    fourteen, fifteen, sixteen, seventeen, eighteen, nineteen, twenty, thirty, forty, fifty, sixty,
    seventy, eighty, ninety, hundred, half, third, thirds, quarter, quarters`,
  af: 'een, twee, drie, vier, vyf, ses, sewe, agt, nege, tien, twaalf, halwe, halfdosyn',
  de: `ein, eine, einen, zwei, drei, fünf, sechs, sieben, acht, neun, zehn, zwölf, halb, halbe,
    halben, halber, halbes, anderthalb`,
  es: 'un, una, uno, dos, tres, cuatro, cinco, seis, siete, ocho, nueve, diez, medio, media',
  fr: 'une, deux, trois, quatre, cinq, sept, huit, neuf, dix, douze, demi, demie',
  it: 'due, tre, quattro, cinque, sei, sette, otto, nove, dieci, dodici, mezzo, mezza',
  nl: 'vijf, zes, zeven, negen, halve, anderhalve',
  pt: 'um, uma, dois, duas, três, quatro, sete, oito, dez, doze, meio, meia',
  ar: 'نصف, ربع',
  fa: 'یک, دو, سه, چهار, نیم',
  hi: 'एक, दो, तीन, चार, पांच, पाँच, छह, आधा, आधी, डेढ़',
  id: 'satu, dua, tiga, empat, setengah',
  ko: '한, 두, 세, 네, 다섯, 반',
  pl: 'pół, dwa, dwie, trzy, cztery',
  ru: 'один, одна, одно, два, две, три, четыре, пять, шесть, десять, пол, половина, полкило',
  th: 'หนึ่ง, สอง, สาม, สี่, ห้า, ครึ่ง',
  tr: 'bir, iki, üç, dört, beş, yarım',
  vi: 'một, nửa',
  'zh-Hans': '一, 二, 两, 兩, 三, 四, 五, 六, 七, 八, 九, 十, 十二, 二十, 半, 几, 幾',
};

export const VAGUE_AMOUNTS: Vocabulary = {
  en: 'few, couple, several, a little, a little bit, a bit, a lot, lots, plenty',
  af: 'paar, bietjie',
  de: 'etwas, ein bisschen, ein paar, ein wenig',
  es: 'un poco, un par',
  fr: 'un peu, quelques',
  it: "un po', qualche",
  nl: 'een beetje, een paar',
  pt: 'um pouco',
  ja: '少々, 少し, 適量',
  ru: 'немного, несколько',
  'zh-Hans': '一些, 一点, 少许, 适量',
};

export const APPROXIMATIONS: Vocabulary = {
  symbols: '~, ±, ≈, +-, +/-',
  en: 'about, almost, approx, approximately, around, at least, just, maybe, nearly, only, roughly',
  af: 'omtrent, ongeveer',
  de: 'ca, circa, etwa, ungefähr',
  es: 'aprox, unos, unas',
  fr: 'environ',
  pt: 'cerca de',
  ru: 'около, примерно',
  'zh-Hans': '约, 約, 大约',
};

export const MULTIPLICATION_SIGNS: Vocabulary = { symbols: 'x, ×, *', ru: 'х' };

/** What links two numbers of one quantity: "4 to 5", "125 g / 4 oz", "one and a half". */
export const NUMBER_LINKS: Vocabulary = {
  symbols: '-, ‐, –, —, −, ~, 〜, /, +, &',
  en: 'to, - to, or, and, plus',
  af: 'tot',
  de: 'bis, oder',
  es: 'o, y',
  fr: 'à, ou, et',
  pt: 'e',
};

/** The prefix that joins digits to a noun in the Nguni languages: "amaqanda ayi-6". */
export const NUMBER_CONCORDS: Vocabulary = {
  zu: 'ayi-, angu-, awu-, ama-, eziyi-, ezingu-, ezi-, oyi-, ongu-, eyi-, engu-',
};

/** A number after one of these is part of the name: "omega 3", "flour type 405". */
export const NUMBER_LABELS: Vocabulary = {
  symbols: '#, °, №, $, €, £',
  en: 'no, no., number, type, size, grade, omega, heinz',
  de: 'nr, nr., typ',
  it: 'n, n., tipo',
};
