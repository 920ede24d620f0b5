import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewList } from './ReviewList';
import type { Review } from './useReview';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EntrySheet } from '../../components/ingredients/EntrySheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ReviewItem } from '../../domain/photoReview';

interface Props {
  review: Review;
  /** Shown above the items. */
  notice: ReactNode;
  onTakeAnotherPhoto: () => void;
}

export function ReviewView({ review, notice, onTakeAnotherPhoto }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [editedItem, setEditedItem] = useState<ReviewItem | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isConfirmed = useRef(false);
  const checkedCount = review.items.filter((item) => item.isChecked).length;

  usePreventRemove(true, ({ data: { action } }) => {
    if (isConfirmed.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function handleConfirm(): void {
    // A second tap during the closing transition would add each quantity twice.
    if (isConfirmed.current) return;
    isConfirmed.current = review.confirmItems();
    if (isConfirmed.current) navigation.navigate('Tabs', { screen: 'Kitchen' }, { pop: true });
  }

  const footer = (
    <>
      <Button
        label={t('photoCapture.review.confirm', { count: checkedCount })}
        onPress={handleConfirm}
      />
      <Button
        variant="secondary"
        label={t('photoCapture.takeAnother')}
        onPress={onTakeAnotherPhoto}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScreenHeader dismissal="close" title={t('photoCapture.review.title')} />
      <ReviewList review={review} notice={notice} onEdit={setEditedItem} />
      {editedItem && (
        <EntrySheet
          title={t(editedItem.name ? 'kitchen.sheet.editTitle' : 'photoCapture.review.addMissed')}
          entry={editedItem}
          onSave={(entry) => {
            review.saveItem(editedItem, entry);
            setEditedItem(null);
          }}
          onClose={() => setEditedItem(null)}
        />
      )}
      {blockedAction && (
        <ConfirmSheet
          title={t('photoCapture.review.discard.title')}
          message={t('photoCapture.review.discard.message')}
          confirmLabel={t('photoCapture.review.discard.confirm')}
          cancelLabel={t('photoCapture.review.discard.cancel')}
          onConfirm={() => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          }}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
