import { compareNames, normalizeForSearch } from './text';

interface NamedOption<Value> {
  value: Value;
  label: string;
  /** What a search finds the option by, with its main name first. */
  names: string[];
}

export interface SearchOption<Value> extends Omit<NamedOption<Value>, 'names'> {
  searchTerms: string[];
}

function createSearchTerm(text: string): string {
  return normalizeForSearch(text).replace(/\./g, '').replace(/-/g, ' ').replace(/&/g, 'and');
}

/** Sorts by label, and normalizes the names once instead of on each keystroke. */
export function createSearchOptions<Value>(options: NamedOption<Value>[]): SearchOption<Value>[] {
  return options
    .map(({ names, ...option }) => ({ ...option, searchTerms: names.map(createSearchTerm) }))
    .sort((first, second) => compareNames(first.label, second.label));
}

/** Returns the matches, best first, so "UK" gives the United Kingdom before Ukraine. */
export function searchOptions<Value>(
  options: SearchOption<Value>[],
  query: string,
): SearchOption<Value>[] {
  const queryTerm = createSearchTerm(query);
  const queryWords = queryTerm.split(' ');
  const rankedPredicates: ((term: string, index: number) => boolean)[] = [
    (term) => term === queryTerm,
    (term, index) => index === 0 && term.startsWith(queryTerm),
    (term) => term.startsWith(queryTerm),
    (term) => queryWords.every((word) => term.includes(word)),
  ];
  const matches = rankedPredicates.flatMap((isMatch) =>
    options.filter((option) => option.searchTerms.some(isMatch)),
  );
  return [...new Set(matches)];
}
