// `\s` would also match the byte-order mark, which is invisible and separates nothing.
const WHITE_SPACE = /\p{White_Space}/gu;
// U+FFFC is left by iOS dictation; U+2800 and U+3164 are the blanks of chat apps.
const INVISIBLE_CHARACTER = /(?![\u200C\u200D])[\p{Cc}\p{Cf}\p{Cs}\uFFFC\u2800\u3164]/gu;
// ZWNJ and ZWJ shape Persian, Indic and emoji sequences, and nothing after Latin text or a space.
const JOINER = /[\u200C\u200D]/g;
const MARKED_LATIN_CHARACTER = /(?:^|[ -~\p{Script=Latin}])[\p{M}\p{Cf}]+/gu;

const DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGIT = /(?![0-9])\p{Nd}/gu;

// Accents and the optional vowel marks of Hebrew and Arabic. Indic and Thai marks spell the word.
const DIACRITIC = /[\u0300-\u036F\u0591-\u05C7\u064B-\u065F]/g;
const NON_ASCII_CHARACTER = /[^ -~]/g;

/** Spellings of one letter that depend on the keyboard. */
const KEYBOARD_VARIANTS: Record<string, string> = {
  '’': "'",
  '‘': "'",
  ʼ: "'",
  ß: 'ss',
  œ: 'oe',
  ı: 'i',
  ş: 'ș',
  ţ: 'ț',
  ё: 'е',
  ς: 'σ',
  ي: 'ی',
  ك: 'ک',
};

/** Letters whose diacritic Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ɓ: 'b',
  ɗ: 'd',
  ƙ: 'k',
};

const nameCollator = new Intl.Collator('en', { numeric: true });

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns `text` as one trimmed line in NFC, without control or invisible characters. */
export function sanitizeText(text: string): string {
  return text
    .replace(WHITE_SPACE, ' ')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(MARKED_LATIN_CHARACTER, (sequence) => sequence.replace(JOINER, ''))
    .replace(/ {2,}/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Unicode encodes digits in runs of 0 to 9, so a digit's value is its offset in its run. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** Converts the decimal digits of any script to ASCII. */
export function normalizeDigits(text: string): string {
  return text.replace(NON_ASCII_DIGIT, (digit) => String(getDigitValue(digit)));
}

function replaceLetters(text: string, replacements: Record<string, string>): string {
  return text.replace(NON_ASCII_CHARACTER, (letter) => replacements[letter] ?? letter);
}

/** Removes differences of case, width, digit script and keyboard. Diacritics stay. */
export function normalizeForComparison(text: string): string {
  // The lowercase form of Turkish İ would gain a combining dot.
  const lowercaseText = text.normalize('NFKC').replace(/İ/g, 'i').toLowerCase();
  return replaceLetters(normalizeDigits(lowercaseText), KEYBOARD_VARIANTS);
}

/** As `normalizeForComparison`, for unsanitized text and without diacritics. */
export function normalizeForSearch(text: string): string {
  const decomposedText = normalizeForComparison(sanitizeText(text)).normalize('NFD');
  return replaceLetters(decomposedText.replace(DIACRITIC, ''), BASE_LETTERS);
}

/** Whether `text` contains every word of `query`. A blank `query` matches any text. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const searchText = normalizeForSearch(text);
  return normalizeForSearch(query)
    .split(' ')
    .every((word) => searchText.includes(word));
}

export function compareNames(firstName: string, secondName: string): number {
  return nameCollator.compare(firstName, secondName);
}

/** For display only. A first word with a capital of its own, such as "uJeqe", is unchanged. */
export function capitalizeName(name: string): string {
  return name.replace(/^\p{Ll}(?!\p{Ll}*\p{Lu})/u, (letter) => letter.toUpperCase());
}

/** Splits a word list that is written as comma-separated text. */
export function splitTerms(termList: string): string[] {
  return termList.split(/,\s+/);
}
