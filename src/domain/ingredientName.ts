import { getPluralForms } from './ingredientPlurals';
import { memoize } from './memoize';
import { normalizeForComparison, sanitizeText } from './text';
import type { Language } from './types';

interface ParsedName {
  words: string[];
  /** The first letter of each word. Names with different initials never match. */
  initials: string;
}

const WORD_SEPARATOR = /[\p{Pd} \u200C,.:()]+/u;

/** Names that are another food in the plural. As part of a longer name they inflect as usual. */
const SINGULAR_ONLY_NAMES = new Set(['pepper', 'green', 'bitter', 'pâte', 'pate']);

/** Words that look like a singular and its plural, but are different foods. */
const FALSE_PLURALS = new Map([
  ['ei', 'eis'],
  ['kraut', 'kräuter'],
  ['rind', 'rinde'],
  ['pasta', 'paste'],
  ['polpe', 'polpi'],
  ['brood', 'broodjes'],
  ['ijs', 'ijsjes'],
  ['zout', 'zoutjes'],
]);

/** Splits a name into normalized words. */
export const parseName = memoize((name: string): ParsedName => {
  const words = normalizeForComparison(sanitizeText(name)).split(WORD_SEPARATOR).filter(Boolean);
  // NFD gives "Apfel" and "Äpfel" the same initial.
  return { words, initials: words.map((word) => word.normalize('NFD').charAt(0)).join('') };
});

const getPluralLookup = memoize((language: Language) =>
  memoize((word: string) =>
    getPluralForms(word, language).filter((form) => form !== FALSE_PLURALS.get(word)),
  ),
);

/** Whether two whole names are equal word by word, apart from case and grammatical number. */
export function isSameIngredient(
  firstName: string,
  secondName: string,
  language: Language,
): boolean {
  const first = parseName(firstName);
  const second = parseName(secondName);
  if (first.initials !== second.initials) return false;

  const getPlurals = getPluralLookup(language);
  const hasPlural = (word: string, plural: string): boolean =>
    getPlurals(word).includes(plural) && (first.words.length > 1 || !SINGULAR_ONLY_NAMES.has(word));
  return first.words.every((firstWord, index) => {
    const secondWord = second.words[index] ?? '';
    return (
      firstWord === secondWord ||
      hasPlural(firstWord, secondWord) ||
      hasPlural(secondWord, firstWord)
    );
  });
}

/** Indexes `values` by name. The result finds those that `isSameIngredient` matches to a name. */
export function createNameLookup<Value>(
  values: readonly Value[],
  getName: (value: Value) => string,
  language: Language,
): (name: string) => Value[] {
  const valuesByInitials = new Map<string, Value[]>();
  for (const value of values) {
    const { initials } = parseName(getName(value));
    const bucket = valuesByInitials.get(initials);
    if (bucket) bucket.push(value);
    else valuesByInitials.set(initials, [value]);
  }
  return (name) =>
    (valuesByInitials.get(parseName(name).initials) ?? []).filter((value) =>
      isSameIngredient(getName(value), name, language),
    );
}
