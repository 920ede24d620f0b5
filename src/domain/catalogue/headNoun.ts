import { createNameLookup, parseName } from '../ingredientName';
import { splitTerms } from '../text';
import type { Language } from '../types';
import { CATALOGUE_LANGUAGES } from './aliases';
import { findFood, findLocalFood } from './foodLookup';
import { RELATED_NAMES } from './relatedNames';
import type { FoodKind } from './types';

/** Elsewhere the head noun ends the name: "brown bread", but "pain complet". */
const HEAD_FIRST_LANGUAGES: Language[] = ['es', 'fr', 'it', 'pt', 'zu'];
const COMPOUND_WORD_COUNTS = [4, 3, 2];

/** What follows describes the head noun: "tuna in oil", "onion, chopped". */
const QUALIFIER_START = /[,:(]| (?:-|in|with|without|for|from|on|mit|met) /i;

/** Parts that leave the food what it is: "hake fillets" are hake. */
const PART_NOUNS = new Set(
  splitTerms(`breast, breasts, caps, chunks, cubes, fillet, fillets, florets, halves, kernels,
    leaves, leg, legs, loin, meat, pieces, shank, shanks, sheets, shoulder, slices, stalks, steak,
    steaks, stick, sticks, strips, thighs, tips, wedges, zest`),
);

const findRelatedKinds = createNameLookup(
  RELATED_NAMES.flatMap(({ names, ...kind }) =>
    splitTerms(names).map((name) => ({ name, ...kind })),
  ),
  ({ name }) => name,
  'en',
);

function findKindOfWords(words: string[], language: Language): FoodKind | undefined {
  const isHeadFirst = HEAD_FIRST_LANGUAGES.includes(language);
  const findKind = (wordCount: number): FoodKind | undefined => {
    const head = (isHeadFirst ? words.slice(0, wordCount) : words.slice(-wordCount)).join(' ');
    return (
      findLocalFood(head, language) ?? (language === 'en' ? findRelatedKinds(head)[0] : undefined)
    );
  };
  const compoundKind = COMPOUND_WORD_COUNTS.map(findKind).find(Boolean);
  const isPart = PART_NOUNS.has(words.at(-1) ?? '');
  return (
    compoundKind ??
    (isPart ? findKindOfWords(words.slice(0, -1), language) : undefined) ??
    findKind(1)
  );
}

/** Finds the aisle and picture of the whole name, or else of its longest known head noun. */
export function findFoodKind(name: string, language: Language): FoodKind | undefined {
  const { words } = parseName(name.split(QUALIFIER_START, 1).join(''));
  return (
    findFood(name, language) ?? findKindOfWords(words, language) ?? findKindOfWords(words, 'en')
  );
}

export function isKnownFood(name: string, languages: Language[] = CATALOGUE_LANGUAGES): boolean {
  return languages.some((language) => findFoodKind(name, language) !== undefined);
}
