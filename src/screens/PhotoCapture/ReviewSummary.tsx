import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Review } from './useReview';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { MAX_ITEM_COUNT } from '../../domain/pantry';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';

const MAX_THUMBNAIL_COUNT = 3;

export function ReviewSummary({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = useIsCompactHeight() ? 56 : 76;
  const state = review.hasReachedLimit ? 'limitReached' : 'found';
  const title = t(`photoCapture.review.${state}.title`, { count: review.items.length });
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <View aria-hidden style={[styles.thumbnails, { width: size, height: size }]}>
        {review.photoUris.slice(-MAX_THUMBNAIL_COUNT).map((uri) => (
          <Image key={uri} source={uri} cachePolicy="none" style={styles.thumbnail} />
        ))}
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="caption" color={review.hasReachedLimit ? 'warning' : 'textSecondary'}>
          {t(`photoCapture.review.${state}.message`, { limit: MAX_ITEM_COUNT })}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  thumbnails: { flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radii.tile },
  thumbnail: { flex: 1, backgroundColor: colors.border },
  text: { flex: 1 },
}));
