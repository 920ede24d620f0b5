import { getEnglishName, type NamedItem } from './catalogue';
import { isSameIngredient } from './ingredientName';
import type { Language } from './types';

type MatchableItem = NamedItem & { isLeftover: boolean };

/** The catalogue maps synonyms such as "brinjal" and "aubergine" to one English name. */
function resolveEnglishName({ name, englishName }: NamedItem, language: Language): string {
  if (englishName) return getEnglishName(englishName, 'en') ?? englishName;
  return getEnglishName(name, language) ?? name;
}

export function isSameItem(first: NamedItem, second: NamedItem, language: Language): boolean {
  return (
    isSameIngredient(first.name, second.name, language) ||
    isSameIngredient(
      resolveEnglishName(first, language),
      resolveEnglishName(second, language),
      'en',
    )
  );
}

/** Finds the item that `entry` would merge into. A leftover matches only a leftover. */
export function findPantryItem<Item extends MatchableItem>(
  items: readonly Item[],
  entry: MatchableItem,
  language: Language,
): Item | undefined {
  return items.find(
    (item) => item.isLeftover === entry.isLeftover && isSameItem(item, entry, language),
  );
}
