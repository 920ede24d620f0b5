import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Badge } from '../../components/Badge';
import { IngredientSummary } from '../../components/IngredientSummary';
import { UnsyncedMark } from '../../components/ingredients/UnsyncedMark';
import { Touchable } from '../../components/Touchable';
import type { PantryItem } from '../../domain/types';
import { spacing } from '../../theme/metrics';
import { useAgeInDays } from './useAgeInDays';

/** With larger text the badge leaves the name no room, so the caption states the flag. */
const MAX_BADGE_FONT_SCALE = 1.3;

interface Props {
  item: PantryItem;
  onEdit: (item: PantryItem) => void;
}

export const PantryRow = memo(function PantryRow({ item, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const ageInDays = useAgeInDays(item.addedAt);
  const hasRoomForBadge = useWindowDimensions().fontScale <= MAX_BADGE_FONT_SCALE;
  const details = [
    item.isLeftover && !hasRoomForBadge && t('kitchen.leftover'),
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
      {item.isLeftover && hasRoomForBadge && (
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
