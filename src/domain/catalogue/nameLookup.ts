import { isSameIngredient, parseName } from '../ingredientName';
import { memoize } from '../memoize';
import type { Language } from '../types';

/** Returns a function that finds the value of a name as `isSameIngredient` compares names. */
export function createNameLookup<Value>(
  entries: { name: string; value: Value }[],
  language: Language,
): (name: string) => Value | undefined {
  const entriesByInitials = new Map<string, typeof entries>();
  for (const entry of entries) {
    const { initials } = parseName(entry.name);
    entriesByInitials.set(initials, [...(entriesByInitials.get(initials) ?? []), entry]);
  }
  return memoize(
    (name) =>
      entriesByInitials
        .get(parseName(name).initials)
        ?.find((entry) => isSameIngredient(entry.name, name, language))?.value,
  );
}
