import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showEditToast, type EditSummary, type ListName } from './editMessages';
import type { ListItem } from './listRows';
import { capitalizeName } from '../../domain/text';
import { useSession } from '../../session/contexts';
import type { Undo, UserStore } from '../../store/userStore';
import { showToast } from '../toast/toast';

interface StoreActions<Item, Entry> {
  editItem: (store: UserStore, item: Item, entry: Entry) => EditSummary;
  deleteItems: (store: UserStore, ids: string[]) => Undo;
}

interface ItemEditor<Item, Entry> {
  /** The item whose sheet is open. */
  editedItem: Item | null;
  openSheet: (item: Item) => void;
  closeSheet: () => void;
  saveItem: (item: Item, entry: Entry) => void;
  deleteItem: (item: Item) => void;
}

export function useItemEditor<Item extends ListItem, Entry>(
  listName: ListName,
  { editItem, deleteItems }: StoreActions<Item, Entry>,
): ItemEditor<Item, Entry> {
  const { t } = useTranslation();
  const { store } = useSession();
  const [editedItem, setEditedItem] = useState<Item | null>(null);

  const openSheet = useCallback((item: Item) => {
    Keyboard.dismiss();
    setEditedItem(item);
  }, []);

  function closeSheet(): void {
    setEditedItem(null);
  }

  function saveItem(item: Item, entry: Entry): void {
    closeSheet();
    showEditToast(editItem(store, item, entry), listName);
  }

  function deleteItem({ id, name }: Item): void {
    closeSheet();
    const undo = deleteItems(store, [id]);
    const message = t('kitchen.result.deleted', { name: capitalizeName(name) });
    showToast({ tone: 'success', message, onUndo: undo });
  }

  return { editedItem, openSheet, closeSheet, saveItem, deleteItem };
}
