import { getEnglishName, type NamedItem } from './catalogue';
import { createNameLookup, isSameIngredient } from './ingredientName';
import type { Language } from './types';

type MatchableItem = NamedItem & { isLeftover: boolean };

/** The catalogue maps synonyms such as "brinjal" and "aubergine" to one English name. */
function resolveEnglishName({ name, englishName }: NamedItem, language: Language): string {
  if (englishName) return getEnglishName(englishName, 'en') ?? englishName;
  return getEnglishName(name, language) ?? name;
}

/** Whether two items are one food, by `name` or by English name. */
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

/** Indexes `items` for many searches. The result finds those that `isSameItem` matches. */
export function createItemLookup<Item extends NamedItem>(
  items: readonly Item[],
  language: Language,
): (entry: NamedItem) => Item[] {
  const findByName = createNameLookup(items, ({ name }) => name, language);
  const findByEnglishName = createNameLookup(
    items,
    (item) => resolveEnglishName(item, language),
    'en',
  );
  return (entry) => [
    ...new Set([
      ...findByName(entry.name),
      ...findByEnglishName(resolveEnglishName(entry, language)),
    ]),
  ];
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
