import { isSameIngredient } from '../ingredientName';
import { memoize } from '../memoize';
import { normalizeForSearch } from '../text';
import type { Language } from '../types';
import { getFoodNames } from './aliases';
import { findFood } from './foodLookup';
import { FOODS } from './foods';

const MAX_SUGGESTION_COUNT = 6;
/** A shorter query would match the middle of too many words. */
const MIN_SUBSTRING_LENGTH = 3;
const STARTER_FOODS: (keyof typeof FOODS)[] = ['eggs', 'onions', 'rice', 'chicken', 'potatoes'];

const getSearchText = memoize((name: string) => normalizeForSearch(name).replace(/-/g, ' '));

const getCatalogueNames = memoize((language: Language) =>
  [...new Set([...STARTER_FOODS, ...Object.keys(FOODS)])].flatMap((englishName) =>
    getFoodNames(englishName, language),
  ),
);

/** Orders the matches: the whole name, its start, the start of a later word, then inside a word. */
function findMatchingNames(names: readonly string[], searchQuery: string): string[] {
  const matches = names.filter((name) => getSearchText(name).includes(searchQuery));
  return [
    ...matches.filter((name) => getSearchText(name) === searchQuery),
    ...matches.filter((name) => getSearchText(name).startsWith(searchQuery)),
    ...matches.filter((name) => getSearchText(name).includes(` ${searchQuery}`)),
    ...(searchQuery.length >= MIN_SUBSTRING_LENGTH ? matches : []),
  ];
}

function isSameFood(firstName: string, secondName: string, language: Language): boolean {
  const food = findFood(firstName, language);
  return food
    ? food === findFood(secondName, language)
    : isSameIngredient(firstName, secondName, language);
}

/** Suggests one name per food: from `earlierNames`, then in `language`, then in English. */
export function suggestIngredients(
  query: string,
  earlierNames: readonly string[],
  language: Language,
): string[] {
  const searchQuery = getSearchText(query);
  if (searchQuery === '') return [];

  const sources = [earlierNames, getCatalogueNames(language), getCatalogueNames('en')];
  const suggestions: string[] = [];
  for (const name of [...new Set(sources)].flatMap((names) =>
    findMatchingNames(names, searchQuery),
  )) {
    if (suggestions.length === MAX_SUGGESTION_COUNT) break;
    if (!suggestions.some((other) => isSameFood(name, other, language))) suggestions.push(name);
  }
  return suggestions;
}

export function getStarterNames(language: Language): string[] {
  return STARTER_FOODS.map((englishName) => getFoodNames(englishName, language)[0] ?? englishName);
}
