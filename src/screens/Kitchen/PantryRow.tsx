import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useAgeInDays } from './useAgeInDays';
import { Badge } from '../../components/Badge';
import { UnsyncedMark } from '../../components/ingredients/UnsyncedMark';
import { IngredientSummary } from '../../components/IngredientSummary';
import { Touchable } from '../../components/Touchable';
import type { PantryItem } from '../../domain/types';
import { spacing } from '../../theme/metrics';

const MAX_BADGE_FONT_SCALE = 1.3;
const NARROW_SCREEN_WIDTH = 360;
const SHORT_NAME_LENGTH = 12;

/** Where the badge would break up `name`, the caption states the leftover flag instead. */
function useCanFitBadge(name: string): boolean {
  const { width, fontScale } = useWindowDimensions();
  return (
    fontScale <= MAX_BADGE_FONT_SCALE &&
    (width >= NARROW_SCREEN_WIDTH || name.length <= SHORT_NAME_LENGTH)
  );
}

interface Props {
  item: PantryItem;
  onEdit: (item: PantryItem) => void;
}

export const PantryRow = memo(function PantryRow({ item, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const ageInDays = useAgeInDays(item.addedAt);
  const canFitBadge = useCanFitBadge(item.name);
  const details = [
    item.isLeftover && !canFitBadge && t('kitchen.leftover'),
    item.quantityText,
    item.isLeftover && t('kitchen.age', { count: ageInDays }),
  ];
  return (
    <Touchable
      accessibilityHint={t('kitchen.editHint')}
      disabled={item.isDeleted}
      onPress={() => onEdit(item)}
      style={styles.row}
    >
      <IngredientSummary item={item} details={details} />
      {item.isLeftover && canFitBadge && (
        <Badge label={t('kitchen.leftover')} style={styles.badge} />
      )}
      <UnsyncedMark recordId={item.id} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 14 },
  badge: { alignSelf: 'center' },
});
