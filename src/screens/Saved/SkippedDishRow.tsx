import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { getRowStyle } from '../../components/recipes/getRowStyle';
import { showToast } from '../../components/toast/toast';
import type { SkippedDish } from '../../domain/types';
import { formatDayAndMonth } from '../../i18n/formatDate';
import { useSession } from '../../session/contexts';
import { unskipDish } from '../../store/recipes';
import { spacing } from '../../theme/metrics';

export function SkippedDishRow({ dish }: { dish: SkippedDish }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const rowStyle = getRowStyle(dish.language);

  function handleUnskip(): void {
    const onUndo = unskipDish(store, dish.dishKey);
    showToast({ tone: 'success', message: t('saved.skipped.unskipped'), onUndo });
  }

  return (
    <View style={[styles.row, rowStyle]}>
      <View style={styles.text}>
        <AppText variant="label" language={dish.language} numberOfLines={3}>
          {dish.title}
        </AppText>
        <View style={rowStyle}>
          <AppText variant="caption" color="textSecondary" style={styles.date}>
            {t('saved.skipped.date', { date: formatDayAndMonth(dish.skippedAt) })}
          </AppText>
        </View>
      </View>
      <Chip
        aria-label={t('saved.skipped.unskipLabel', { title: dish.title })}
        label={t('saved.skipped.unskip')}
        leading={<Icon name="eye-outline" size={16} />}
        onPress={handleUnskip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  date: { flexShrink: 1 },
});
