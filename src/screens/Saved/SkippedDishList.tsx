import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SkippedDishRow } from './SkippedDishRow';
import { CardRow } from '../../components/CardRow';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useRecords } from '../../session/useUserState';
import { dishIllustrations, sceneIllustrations } from '../../theme/illustrations';
import { spacing } from '../../theme/metrics';

export function SkippedDishList(): ReactElement {
  const { t } = useTranslation();
  const dishes = [...useRecords('skippedDishes')].sort(
    (first, second) => Date.parse(second.skippedAt) - Date.parse(first.skippedAt),
  );

  if (dishes.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          illustration={dishIllustrations.salad}
          accents={[sceneIllustrations.egg, sceneIllustrations.chilli]}
          title={t('saved.skipped.emptyTitle')}
          message={t('saved.skipped.emptyMessage')}
        />
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      data={dishes}
      keyExtractor={(dish) => dish.dishKey}
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === dishes.length - 1}>
          <SkippedDishRow dish={item} />
        </CardRow>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <Notice icon="eye-off-outline" message={t('saved.skipped.explanation')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  header: { paddingBottom: spacing.md },
});
