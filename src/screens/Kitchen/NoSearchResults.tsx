import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import { parseIngredientEntries } from '../../domain/ingredientEntry';
import { useSession } from '../../session/contexts';
import { sceneIllustrations } from '../../theme/illustrations';
import { spacing } from '../../theme/metrics';
import { addEntriesWithFeedback } from './addEntriesWithFeedback';

interface Props {
  query: string;
  /** Called after `query` has been added to the pantry. */
  onAdd: () => void;
}

/** Smaller than an `EmptyState`, because it appears above the keyboard. */
export function NoSearchResults({ query, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();

  function addQuery(): void {
    if (addEntriesWithFeedback(store, parseIngredientEntries(query))) onAdd();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Illustration source={sceneIllustrations.magnifier} size={40} />
        <AppText role="heading" variant="section" style={styles.title}>
          {t('kitchen.search.emptyTitle')}
        </AppText>
      </View>
      <Button variant="tinted" icon="add" label={t('kitchen.search.add')} onPress={addQuery} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.sm, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
