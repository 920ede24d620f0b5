import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PantryItem } from '../../domain/types';
import { formatDayAndMonth } from '../../i18n/formatDate';
import { spacing } from '../../theme/metrics';
import { Chip } from '../Chip';
import { IngredientSummary } from '../IngredientSummary';

const CHOICES = ['keep', 'remove'] as const;

export type LeftoverChoice = (typeof CHOICES)[number];

interface Props {
  item: PantryItem;
  selectedChoice: LeftoverChoice | undefined;
  onSelect: (choice: LeftoverChoice) => void;
}

export function StaleLeftoverRow({ item, selectedChoice, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const addedText = t('ideas.leftovers.added', { date: formatDayAndMonth(item.addedAt) });
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IngredientSummary item={item} details={[item.quantityText, addedText]} />
      </View>
      <View role="radiogroup" style={styles.row}>
        {CHOICES.map((choice) => (
          <View key={choice} style={styles.choice}>
            <Chip
              role="radio"
              aria-label={t(`ideas.leftovers.${choice}Label`, { name: item.name })}
              label={t(`ideas.leftovers.${choice}`)}
              isChecked={choice === selectedChoice}
              onPress={() => onSelect(choice)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: { flexGrow: 1 },
});
