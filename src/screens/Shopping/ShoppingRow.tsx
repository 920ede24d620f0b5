import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '../../components/CheckMark';
import { Icon } from '../../components/Icon';
import { UnsyncedMark } from '../../components/ingredients/UnsyncedMark';
import { IngredientSummary } from '../../components/IngredientSummary';
import { playHaptic } from '../../components/playHaptic';
import { showToast } from '../../components/toast/toast';
import { Touchable } from '../../components/Touchable';
import { capitalizeName } from '../../domain/text';
import type { ShoppingItem } from '../../domain/types';
import { useSession } from '../../session/contexts';
import { checkOffShoppingItem } from '../../store/shopping';
import { spacing } from '../../theme/metrics';

interface Props {
  item: ShoppingItem;
  onEdit: (item: ShoppingItem) => void;
}

export const ShoppingRow = memo(function ShoppingRow({ item, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  // An id rather than a flag, because the list recycles this component.
  const [checkedId, setCheckedId] = useState<string | null>(null);
  const isChecked = item.isDeleted && item.id === checkedId;

  function checkOffItem(): void {
    const result = checkOffShoppingItem(store, item.id);
    if (!result) return;
    if (result.rejections.length > 0) {
      return showToast({
        tone: 'error',
        message: t('shopping.result.kitchenFull', { name: item.name }),
      });
    }
    const outcome = result.truncatedNames.length > 0 ? 'checkedOffTruncated' : 'checkedOff';
    const message = t(`shopping.result.${outcome}`, { name: capitalizeName(item.name) });
    setCheckedId(item.id);
    playHaptic();
    showToast({ tone: 'success', message, onUndo: result.undo });
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        disabled={item.isDeleted}
        onPress={checkOffItem}
        style={styles.checkbox}
      >
        <CheckMark isChecked={isChecked} />
        <IngredientSummary item={item} details={[item.amount, item.recipeTitle]} />
        <UnsyncedMark recordId={item.id} />
      </Touchable>
      <Touchable
        aria-label={t('shopping.editItem', { name: item.name })}
        disabled={item.isDeleted}
        onPress={() => onEdit(item)}
        style={styles.editButton}
      >
        <Icon name="pencil" size={18} color="textSecondary" />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.md,
  },
  editButton: { alignItems: 'center', justifyContent: 'center' },
});
