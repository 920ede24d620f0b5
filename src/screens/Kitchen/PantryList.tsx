import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyKitchen } from './EmptyKitchen';
import { NoSearchResults } from './NoSearchResults';
import { PantryRow } from './PantryRow';
import { Icon } from '../../components/Icon';
import { EntrySheet } from '../../components/ingredients/EntrySheet';
import { IngredientList } from '../../components/ingredients/IngredientList';
import type { ListSection } from '../../components/ingredients/listRows';
import { useItemEditor } from '../../components/ingredients/useItemEditor';
import { Touchable } from '../../components/Touchable';
import { sortPantryItems } from '../../domain/pantry';
import { matchesSearchQuery } from '../../domain/text';
import type { PantryItem } from '../../domain/types';
import { useRecords } from '../../session/useUserState';
import { deletePantryItems, editPantryItem } from '../../store/pantry';

const MIN_SEARCHABLE_ITEM_COUNT = 10;

interface Props {
  /** Null while the user is not searching. */
  searchQuery: string | null;
  onChangeSearchQuery: (query: string | null) => void;
  onAddStarter: () => void;
}

/** Memoized, so that a keystroke in the add field renders no row. */
export const PantryList = memo(function PantryList({
  searchQuery,
  onChangeSearchQuery,
  onAddStarter,
}: Props): ReactElement {
  const { t } = useTranslation();
  const items = useRecords('pantryItems');
  const { editedItem, openSheet, closeSheet, saveItem, deleteItem } = useItemEditor('kitchen', {
    editItem: editPantryItem,
    deleteItems: deletePantryItems,
  });

  function getSections(listedItems: PantryItem[]): ListSection<PantryItem>[] {
    const matches = sortPantryItems(listedItems).filter(
      ({ name, englishName }) =>
        !searchQuery || matchesSearchQuery(`${name} ${englishName ?? ''}`, searchQuery),
    );
    const count = matches.filter((item) => !item.isDeleted).length;
    const action = searchQuery === null && count >= MIN_SEARCHABLE_ITEM_COUNT && (
      <Touchable
        aria-label={t('kitchen.search.open')}
        onPress={() => onChangeSearchQuery('')}
        style={styles.searchButton}
      >
        <Icon name="search" size={22} />
      </Touchable>
    );
    return [
      {
        title: t('kitchen.listTitle'),
        detail: t('kitchen.itemCount', { count }),
        action,
        items: matches,
      },
    ];
  }

  return (
    <>
      <IngredientList
        items={items}
        searchQuery={searchQuery}
        getSections={getSections}
        renderRow={(item) => <PantryRow item={item} onEdit={openSheet} />}
        onDelete={deleteItem}
        emptyState={
          searchQuery ? (
            <NoSearchResults query={searchQuery} onAdd={() => onChangeSearchQuery(null)} />
          ) : (
            <EmptyKitchen onAddStarter={onAddStarter} />
          )
        }
      />
      {editedItem && (
        <EntrySheet
          title={t('kitchen.sheet.editTitle')}
          entry={editedItem}
          onSave={(entry) => saveItem(editedItem, entry)}
          onDelete={() => deleteItem(editedItem)}
          onClose={closeSheet}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  searchButton: { alignItems: 'center', justifyContent: 'center' },
});
