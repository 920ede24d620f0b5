import { useNavigation } from '@react-navigation/native';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { EntryField } from '../../components/ingredients/EntryField';
import type { EntryDraft } from '../../components/ingredients/useEntryDraft';
import { findPantryItem } from '../../domain/pantry';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useProfile, useRecords } from '../../session/useUserState';

interface Props {
  draft: EntryDraft;
  inputRef: RefObject<TextInput | null>;
}

export function KitchenField({ draft, inputRef }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useProfile();
  const items = useRecords('pantryItems');
  const textLength = useIsCompactHeight() ? 'short' : 'long';
  return (
    <EntryField
      draft={draft}
      inputRef={inputRef}
      label={t('kitchen.field.label')}
      placeholder={t(`kitchen.field.placeholder.${textLength}`)}
      addLabel={t('kitchen.field.add')}
      emptyButton={
        <IconButton
          variant="tinted"
          icon="camera-outline"
          label={t('kitchen.field.camera')}
          onPress={() => navigation.navigate('PhotoCapture')}
        />
      }
      getEntryNotes={(entry) => [
        entry.isLeftover && t('kitchen.field.leftover'),
        findPantryItem(items, entry, language) && t('kitchen.field.duplicate'),
      ]}
    />
  );
}
