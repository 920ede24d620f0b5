import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

import type { ListItem, ListRow } from './listRows';

/** Scrolls the first added, merged or edited row into view. Returns the ref for the list. */
export function useScrollToChangedRow<Item extends ListItem>(
  items: Item[],
  rows: ListRow<Item>[],
): RefObject<FlashListRef<ListRow<Item>> | null> {
  const listRef = useRef<FlashListRef<ListRow<Item>>>(null);
  const isFocused = useIsFocused();
  const latestUpdateMs = Math.max(0, ...items.map((item) => Date.parse(item.updatedAt)));
  const handledUpdateMs = useRef(latestUpdateMs);

  useEffect(() => {
    // A detached list cannot scroll, so a change made on another screen waits for the focus.
    if (!isFocused) return;
    const index = rows.findIndex(
      (row) =>
        row.type === 'item' &&
        !row.item.isDeleted &&
        Date.parse(row.item.updatedAt) > handledUpdateMs.current,
    );
    handledUpdateMs.current = latestUpdateMs;
    const changedRow = rows[index];
    if (changedRow?.type !== 'item' || !listRef.current) return;

    // The first and last visible rows are partly hidden, and the toast covers one more.
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    if (index > startIndex && index < endIndex - 1) return;
    // A section's first row is shown with its header.
    void listRef.current.scrollToIndex({
      index: changedRow.isFirst ? index - 1 : index,
      animated: true,
    });
  }, [isFocused, rows, latestUpdateMs]);

  return listRef;
}
