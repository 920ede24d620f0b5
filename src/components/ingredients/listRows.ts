import type { ReactNode } from 'react';

import type { PantryItem, ShoppingItem } from '../../domain/types';
import { upsertRecords } from '../../store/records';

export type ListItem = PantryItem | ShoppingItem;

export interface ListSection<Item> {
  title: string;
  detail: string;
  /** A control at the end of the header. */
  action?: ReactNode;
  items: Item[];
}

export type ListRow<Item> =
  | { type: 'header'; key: string; section: ListSection<Item> }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Omits the sections that have no items. */
export function flattenSections<Item extends ListItem>(
  sections: ListSection<Item>[],
): ListRow<Item>[] {
  return sections
    .filter((section) => section.items.length > 0)
    .flatMap((section) => [
      { type: 'header', key: section.title, section },
      ...section.items.map((item, index): ListRow<Item> => ({
        type: 'item',
        key: item.id,
        item,
        isFirst: index === 0,
        isLast: index === section.items.length - 1,
      })),
    ]);
}

/** Adds a tombstone for each of `previousItems` that `items` lacks, at its previous position. */
export function includeTombstones<Item extends ListItem>(
  items: Item[],
  previousItems: Item[],
): Item[] {
  const tombstones = previousItems.map((item) => ({ ...item, isDeleted: true }));
  return upsertRecords(tombstones, items);
}
