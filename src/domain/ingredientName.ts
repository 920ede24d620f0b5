import pluralize from 'pluralize';

import { sanitizeText } from './text';
import type { Language } from './types';

function getKey(name: string): string {
  return sanitizeText(name)
    .normalize('NFKC')
    .toLowerCase()
    .split(' ')
    .map((word) => pluralize(word, 1))
    .join(' ');
}

export function isSameIngredient(
  firstName: string,
  secondName: string,
  language: Language,
): boolean {
  return getKey(firstName) === getKey(secondName);
}
