import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UsedItemChip } from './UsedItemChip';
import { AppText } from '../../components/AppText';
import { SectionHeader } from '../../components/SectionHeader';
import { findSupplyingItem } from '../../domain/haveShare';
import type { PantryItem, Recipe } from '../../domain/types';
import { useRecords } from '../../session/useUserState';
import { spacing } from '../../theme/metrics';

function findUsedItems({ ingredients, language }: Recipe, pantryItems: PantryItem[]): PantryItem[] {
  const items = ingredients.flatMap(
    (ingredient) => findSupplyingItem(ingredient, pantryItems, language) ?? [],
  );
  return [...new Set(items)];
}

/** Offers the pantry items that the recipe used, for removal. */
export function UsedItemsChecklist({ recipe }: { recipe: Recipe }): ReactElement | null {
  const { t } = useTranslation();
  const pantryItems = useRecords('pantryItems');
  // Computed once, so that a removed item stays listed and can be restored.
  const [usedItems] = useState(() => findUsedItems(recipe, pantryItems));
  if (usedItems.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('cooking.usedItems.title')} />
      <AppText variant="caption" color="textSecondary">
        {t('cooking.usedItems.hint')}
      </AppText>
      <View style={styles.chips}>
        {usedItems.map((item) => (
          <UsedItemChip key={item.id} item={item} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
