import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { IngredientPicture } from '../../components/ingredients/IngredientPicture';
import { SectionHeader } from '../../components/SectionHeader';
import { showToast } from '../../components/toast/toast';
import { findSupplyingItem } from '../../domain/haveShare';
import { capitalizeName } from '../../domain/text';
import type { Recipe } from '../../domain/types';
import { useSession } from '../../session/contexts';
import { useRecords } from '../../session/useUserState';
import { deletePantryItems } from '../../store/pantry';
import { spacing } from '../../theme/metrics';

/** Offers the pantry items that the recipe used, for removal. */
export function UsedItemsChecklist({ recipe }: { recipe: Recipe }): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useSession();
  const pantryItems = useRecords('pantryItems');
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const usedItems = new Set(
    recipe.ingredients.flatMap(
      (ingredient) => findSupplyingItem(ingredient, pantryItems, recipe.language) ?? [],
    ),
  );
  if (usedItems.size === 0) return null;

  function toggleItem(id: string): void {
    setCheckedIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  }

  function removeCheckedItems(): void {
    const onUndo = deletePantryItems(store, checkedIds);
    showToast({
      tone: 'success',
      message: t('cooking.usedItems.removed', { count: checkedIds.length }),
      onUndo,
    });
    setCheckedIds([]);
  }

  return (
    <>
      <SectionHeader title={t('cooking.usedItems.title')} />
      <View style={styles.chips}>
        {[...usedItems].map((item) => (
          <Chip
            key={item.id}
            role="checkbox"
            label={capitalizeName(item.name)}
            leading={<IngredientPicture {...item} />}
            isChecked={checkedIds.includes(item.id)}
            onPress={() => toggleItem(item.id)}
          />
        ))}
      </View>
      <Button
        variant="tinted"
        label={t('cooking.usedItems.remove')}
        isDisabled={checkedIds.length === 0}
        onPress={removeCheckedItems}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
