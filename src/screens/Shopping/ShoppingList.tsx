import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyShoppingList } from './EmptyShoppingList';
import { ShoppingItemSheet } from './ShoppingItemSheet';
import { ShoppingRow } from './ShoppingRow';
import { IngredientList } from '../../components/ingredients/IngredientList';
import type { ListSection } from '../../components/ingredients/listRows';
import { useItemEditor } from '../../components/ingredients/useItemEditor';
import { groupByAisle } from '../../domain/shoppingAisles';
import type { ShoppingItem } from '../../domain/types';
import { useRecords } from '../../session/useUserState';
import { deleteShoppingItems, editShoppingItem } from '../../store/shopping';

export function ShoppingList(): ReactElement {
  const { t } = useTranslation();
  const items = useRecords('shoppingItems');
  const { editedItem, openSheet, closeSheet, saveItem, deleteItem } = useItemEditor('shopping', {
    editItem: editShoppingItem,
    deleteItems: deleteShoppingItems,
  });

  function getSections(listedItems: ShoppingItem[]): ListSection<ShoppingItem>[] {
    return groupByAisle(listedItems).map((aisle) => ({
      title: t(`shopping.aisles.${aisle.category}`),
      detail: String(aisle.items.length),
      items: aisle.items,
    }));
  }

  return (
    <>
      <IngredientList
        items={items}
        getSections={getSections}
        renderRow={(item) => <ShoppingRow item={item} onEdit={openSheet} />}
        onDelete={deleteItem}
        emptyState={<EmptyShoppingList />}
      />
      {editedItem && (
        <ShoppingItemSheet
          item={editedItem}
          onSave={(entry) => saveItem(editedItem, entry)}
          onDelete={() => deleteItem(editedItem)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
