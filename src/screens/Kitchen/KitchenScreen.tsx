import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { GetIdeasButton } from '../../components/ideas/GetIdeasButton';
import { ChipRow } from '../../components/ingredients/ChipRow';
import { CollapsingHeader } from '../../components/ingredients/CollapsingHeader';
import { useEntryDraft } from '../../components/ingredients/useEntryDraft';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import type { TabParamList } from '../../navigation/routes';
import { useSession } from '../../session/contexts';
import { useUserState } from '../../session/useUserState';
import { addToPantry } from '../../store/pantry';
import { durationsMs } from '../../theme/metrics';
import { KitchenField } from './KitchenField';
import { KitchenSearchBar } from './KitchenSearchBar';
import { PantryList } from './PantryList';
import { QuotaBanner } from './QuotaBanner';
import { StarterChips } from './StarterChips';

type Props = BottomTabScreenProps<TabParamList, 'Kitchen'>;

export function KitchenScreen({ navigation, route }: Props): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const inputRef = useRef<TextInput>(null);
  const draft = useEntryDraft('kitchen', (entries) => addToPantry(store, entries, 'typed'));
  const hasItems = useUserState((state) => state.records.pantryItems.length > 0);
  const [searchQuery, setSearchQuery] = useState<string | null>(null);
  // The first starter ends the empty state, so the others move under the field.
  const [hasAddedStarter, setHasAddedStarter] = useState(false);
  const handleAddStarter = useCallback(() => setHasAddedStarter(true), []);
  const shouldFocusField = route.params?.shouldFocusField;

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        setSearchQuery(null);
        setHasAddedStarter(false);
      }),
    [navigation],
  );

  useEffect(() => {
    if (!shouldFocusField) return;
    // The navigator dismisses the keyboard during the transition to this screen.
    const timer = setTimeout(() => {
      inputRef.current?.focus();
      navigation.setParams({ shouldFocusField: false });
    }, durationsMs.medium);
    return () => clearTimeout(timer);
  }, [navigation, shouldFocusField]);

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
      {hasAddedStarter && hasItems && searchQuery === null && draft.text === '' && (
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
