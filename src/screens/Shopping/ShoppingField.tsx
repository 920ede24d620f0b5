import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { EntryField } from '../../components/ingredients/EntryField';
import { useEntryDraft } from '../../components/ingredients/useEntryDraft';
import { findShoppingItem } from '../../domain/shoppingEdits';
import { useSession } from '../../session/contexts';
import { useProfile, useRecords } from '../../session/useUserState';
import { addToShoppingList } from '../../store/shopping';

export function ShoppingField(): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const { language } = useProfile();
  const items = useRecords('shoppingItems');
  const inputRef = useRef<TextInput>(null);
  const draft = useEntryDraft('shopping', (entries) => addToShoppingList(store, entries));
  return (
    <EntryField
      draft={draft}
      inputRef={inputRef}
      label={t('shopping.field.label')}
      placeholder={t('shopping.field.label')}
      addLabel={t('shopping.field.add')}
      emptyButton={
        <IconButton
          variant="tinted"
          icon="add"
          label={t('shopping.field.add')}
          onPress={() => inputRef.current?.focus()}
        />
      }
      getEntryNotes={(entry) => [
        findShoppingItem(items, entry, language) && t('shopping.field.duplicate'),
      ]}
    />
  );
}
