import { AFRIKAANS_ALIASES } from './af';
import { GERMAN_ALIASES } from './de';
import { ENGLISH_ALIASES } from './en';
import { SPANISH_ALIASES } from './es';
import { FRENCH_ALIASES } from './fr';
import { ITALIAN_ALIASES } from './it';
import { DUTCH_ALIASES } from './nl';
import { PORTUGUESE_ALIASES } from './pt';
import { ZULU_ALIASES } from './zu';
import type { Language } from '../../types';

/** Model-written. No native speaker has reviewed them. */
const ALIAS_TABLES = new Map<Language, Partial<Record<string, string[]>>>([
  ['en', ENGLISH_ALIASES],
  ['zu', ZULU_ALIASES],
  ['af', AFRIKAANS_ALIASES],
  ['de', GERMAN_ALIASES],
  ['es', SPANISH_ALIASES],
  ['fr', FRENCH_ALIASES],
  ['it', ITALIAN_ALIASES],
  ['nl', DUTCH_ALIASES],
  ['pt', PORTUGUESE_ALIASES],
]);

export const CATALOGUE_LANGUAGES = [...ALIAS_TABLES.keys()];

/** Returns a food's names in `language`, the usual one first. */
export function getFoodNames(englishName: string, language: Language): string[] {
  const aliases = ALIAS_TABLES.get(language)?.[englishName] ?? [];
  return language === 'en' ? [englishName, ...aliases] : aliases;
}
