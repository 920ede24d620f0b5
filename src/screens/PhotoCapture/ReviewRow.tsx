import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '../../components/CheckMark';
import { Icon } from '../../components/Icon';
import { IngredientSummary } from '../../components/IngredientSummary';
import { Touchable } from '../../components/Touchable';
import { findPantryItem } from '../../domain/pantry';
import type { ReviewItem } from '../../domain/photoReview';
import { useProfile, useRecords } from '../../session/useUserState';
import { spacing } from '../../theme/metrics';

interface Props {
  item: ReviewItem;
  onToggle: (item: ReviewItem) => void;
  onEdit: (item: ReviewItem) => void;
}

export function ReviewRow({ item, onToggle, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useProfile();
  const pantryItems = useRecords('pantryItems');
  const isInPantry = useMemo(
    () => findPantryItem(pantryItems, item, language) !== undefined,
    [pantryItems, item, language],
  );
  const details = [
    item.quantityText,
    item.isLeftover && t('kitchen.leftover'),
    isInPantry && t('photoCapture.review.alreadyInKitchen'),
  ];
  const description = [item.name, ...details].filter(Boolean).join(', ');
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={item.name}
        aria-checked={item.isChecked}
        onPress={() => onToggle(item)}
        style={styles.checkbox}
      >
        <CheckMark isChecked={item.isChecked} />
      </Touchable>
      <Touchable
        aria-label={t('photoCapture.review.edit', { description })}
        onPress={() => onEdit(item)}
        style={styles.editButton}
      >
        <IngredientSummary item={item} details={details} />
        <Icon name="pencil" size={18} color="textSecondary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { justifyContent: 'center', paddingLeft: 14, paddingRight: spacing.md },
  editButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
  },
});
