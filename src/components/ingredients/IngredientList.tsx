import { FlashList } from '@shopify/flash-list';
import { useEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/metrics';
import { CardRow } from '../CardRow';
import { ScreenScrollView } from '../ScreenScrollView';
import { SectionHeader } from '../SectionHeader';
import {
  flattenSections,
  includeTombstones,
  type ListItem,
  type ListRow,
  type ListSection,
} from './listRows';
import { RemovableRow, ROW_EXIT_DURATION_MS } from './RemovableRow';
import { useScrollToChangedRow } from './useScrollToChangedRow';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

interface Props<Item> {
  items: Item[];
  /** Like `renderRow`, it also receives the tombstones of rows that are fading out. */
  getSections: (items: Item[]) => ListSection<Item>[];
  renderRow: (item: Item) => ReactElement;
  onDelete: (item: Item) => void;
  emptyState: ReactElement;
  /** A change scrolls the list to the top. */
  searchQuery?: string | null;
}

/** A virtualised list of cards whose rows are deleted by a swipe. */
export function IngredientList<Item extends ListItem>({
  items,
  getSections,
  renderRow,
  onDelete,
  emptyState,
  searchQuery,
}: Props<Item>): ReactElement {
  // Deleted rows keep their space until the edits pause, so no row moves under a quick next tap.
  const previousItems = useDebouncedValue(items, ROW_EXIT_DURATION_MS);
  const rows = flattenSections(getSections(includeTombstones(items, previousItems)));
  const listRef = useScrollToChangedRow(items, rows);

  useEffect(() => listRef.current?.scrollToTop(), [listRef, searchQuery]);

  function renderListRow({ item: row }: { item: ListRow<Item> }): ReactElement {
    if (row.type === 'header') {
      const { title, detail, action } = row.section;
      return (
        <View style={styles.header}>
          <View style={styles.headerText}>
            <SectionHeader title={title} detail={detail} />
          </View>
          {action}
        </View>
      );
    }
    const { item, isFirst, isLast } = row;
    return (
      <CardRow isFirst={isFirst} isLast={isLast}>
        <RemovableRow itemId={item.id} isExiting={item.isDeleted} onSwipe={() => onDelete(item)}>
          {renderRow(item)}
        </RemovableRow>
      </CardRow>
    );
  }

  if (rows.length === 0)
    return <ScreenScrollView style={styles.list}>{emptyState}</ScreenScrollView>;
  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderListRow}
      // The default would keep a row that is inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginTop: spacing.xs },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: sizes.control + spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'center' },
  headerText: { flex: 1, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
