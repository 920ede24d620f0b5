import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

import type { ListItem, ListRow } from './listRows';

/** The fraction of the viewport above the row. The toast covers the bottom. */
const VIEW_POSITION = 0.3;

/** Scrolls the first added, merged or edited row into view. Returns the ref for the list. */
export function useScrollToChangedRow<Item extends ListItem>(
  items: Item[],
  rows: ListRow<Item>[],
): RefObject<FlashListRef<ListRow<Item>> | null> {
  const listRef = useRef<FlashListRef<ListRow<Item>>>(null);
  const latestUpdateMs = Math.max(0, ...items.map((item) => Date.parse(item.updatedAt)));
  const handledUpdateMs = useRef(latestUpdateMs);

  useEffect(() => {
    const index = rows.findIndex(
      (row) =>
        row.type === 'item' &&
        !row.item.isDeleted &&
        Date.parse(row.item.updatedAt) > handledUpdateMs.current,
    );
    handledUpdateMs.current = latestUpdateMs;
    if (index === -1 || !listRef.current) return;

    // The first and last visible rows are partly hidden, and the toast covers one more.
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    if (index <= startIndex || index >= endIndex - 1) {
      void listRef.current.scrollToIndex({ index, animated: true, viewPosition: VIEW_POSITION });
    }
  }, [rows, latestUpdateMs]);

  return listRef;
}
