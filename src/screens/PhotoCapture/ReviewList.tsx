import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReviewRow } from './ReviewRow';
import { ReviewSummary } from './ReviewSummary';
import type { Review } from './useReview';
import { AppText } from '../../components/AppText';
import { CardRow } from '../../components/CardRow';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createBlankReviewItem, type ReviewItem } from '../../domain/photoReview';
import { useServices } from '../../session/contexts';
import { spacing } from '../../theme/metrics';

interface Props {
  review: Review;
  notice: ReactNode;
  onEdit: (item: ReviewItem) => void;
}

export function ReviewList({ review, notice, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  return (
    <FlashList
      // A new list starts at the top, where the summary states the limit.
      key={String(review.hasReachedLimit)}
      data={review.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={false}>
          <ReviewRow item={item} onToggle={review.toggleItem} onEdit={onEdit} />
        </CardRow>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <ReviewSummary review={review} />
          {notice}
        </View>
      }
      ListFooterComponent={
        <CardRow isFirst={false} isLast>
          <Touchable
            onPress={() => onEdit(createBlankReviewItem(createId()))}
            style={styles.addRow}
          >
            <Icon name="add-circle-outline" size={26} color="brandText" />
            <AppText variant="bodyBold" color="brandText" style={styles.addLabel}>
              {t('photoCapture.review.addMissed')}
            </AppText>
          </Touchable>
        </CardRow>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  addRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  addLabel: { flex: 1 },
});
