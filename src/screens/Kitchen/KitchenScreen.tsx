import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KitchenField } from './KitchenField';
import { KitchenSearchBar } from './KitchenSearchBar';
import { PantryList } from './PantryList';
import { QuotaBanner } from './QuotaBanner';
import { StarterChips } from './StarterChips';
import { useFieldFocusRequest, type KitchenScreenProps } from './useFieldFocusRequest';
import { GetIdeasButton } from '../../components/ideas/GetIdeasButton';
import { ChipRow } from '../../components/ingredients/ChipRow';
import { CollapsingHeader } from '../../components/ingredients/CollapsingHeader';
import { useEntryDraft } from '../../components/ingredients/useEntryDraft';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useSession } from '../../session/contexts';
import { useUserState } from '../../session/useUserState';
import { addToPantry } from '../../store/pantry';

export function KitchenScreen({ navigation, route }: KitchenScreenProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const inputRef = useFieldFocusRequest({ navigation, route });
  const hasItems = useUserState((state) => state.records.pantryItems.length > 0);
  const [searchQuery, setSearchQuery] = useState<string | null>(null);
  // The first starter ends the empty state, so the others move under the field.
  const [isUsingStarters, setIsUsingStarters] = useState(false);
  const handleAddStarter = useCallback(() => setIsUsingStarters(true), []);
  const draft = useEntryDraft('kitchen', (entries) => {
    setIsUsingStarters(false);
    return addToPantry(store, entries, 'typed');
  });

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        setSearchQuery(null);
        setIsUsingStarters(false);
      }),
    [navigation],
  );

  // The request leaves this screen, so the error under the field would not be seen.
  const addRemainingText = (): void => draft.submitText({ shouldToastRejections: true });

  return (
    <Screen footer={<GetIdeasButton onBeforeRequest={addRemainingText} />}>
      <CollapsingHeader>
        <TabHeader eyebrow={t('common.appName')} title={t('kitchen.title')} />
        <QuotaBanner />
      </CollapsingHeader>
      {searchQuery === null ? (
        <KitchenField draft={draft} inputRef={inputRef} />
      ) : (
        <KitchenSearchBar query={searchQuery} onChangeQuery={setSearchQuery} />
      )}
      {isUsingStarters && hasItems && searchQuery === null && draft.text === '' && (
        <ChipRow>
          <StarterChips />
        </ChipRow>
      )}
      <PantryList
        searchQuery={searchQuery}
        onChangeSearchQuery={setSearchQuery}
        onAddStarter={handleAddStarter}
      />
    </Screen>
  );
}
