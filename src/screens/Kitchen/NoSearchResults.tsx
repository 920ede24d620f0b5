import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addEntriesWithFeedback } from './addEntriesWithFeedback';
import { Button } from '../../components/Button';
import { NoMatchCard } from '../../components/NoMatchCard';
import { parseIngredientEntries } from '../../domain/ingredientEntry';
import { useSession } from '../../session/contexts';
import { spacing } from '../../theme/metrics';

interface Props {
  query: string;
  /** Called after `query` has been added to the pantry. */
  onAdd: () => void;
}

export function NoSearchResults({ query, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();

  function addQuery(): void {
    if (addEntriesWithFeedback(store, parseIngredientEntries(query))) onAdd();
  }

  return (
    <View style={styles.container}>
      <NoMatchCard title={t('kitchen.search.emptyTitle')} />
      <Button variant="tinted" icon="add" label={t('kitchen.search.add')} onPress={addQuery} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.sm },
});
