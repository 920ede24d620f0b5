import { suggestIngredients } from './catalogue';
import type { IngredientEntry } from './ingredientEntry';
import type { Language } from './types';

interface Completion {
  name: string;
  /** The field's text with `name` completed, ready for the next entry. */
  completedText: string;
}

/**
 * Completes the name that `text` ends with, and keeps everything before it as typed.
 * `lastEntry` is the last entry parsed from `text`.
 */
export function getCompletions(
  text: string,
  lastEntry: IngredientEntry | undefined,
  earlierNames: readonly string[],
  language: Language,
): Completion[] {
  const typedText = text.normalize('NFC').replace(/ +$/, '');
  if (!lastEntry || !typedText.endsWith(lastEntry.name)) return [];
  const prefix = typedText.slice(0, -lastEntry.name.length);
  return suggestIngredients(lastEntry.name, earlierNames, language).map((name) => ({
    name,
    completedText: `${prefix}${name}, `,
  }));
}
