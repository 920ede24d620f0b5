import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentView } from './ConsentView';
import { DetectingView } from './DetectingView';
import { DetectionFailureNotice } from './DetectionFailureNotice';
import { DetectionFailureView } from './DetectionFailureView';
import { ReviewView } from './ReviewView';
import { useDetection } from './useDetection';
import { useReview } from './useReview';
import { CameraCapture } from '../../components/camera/CameraCapture';
import { useTemporaryPhotoCleanup } from '../../components/camera/useTemporaryPhotoCleanup';
import { INGREDIENT_PHOTO_FORMAT } from '../../domain/photoSizing';
import type { ScreenProps } from '../../navigation/routes';
import { useProfile } from '../../session/useUserState';

export function PhotoCaptureScreen({ navigation }: ScreenProps<'PhotoCapture'>): ReactElement {
  const { t } = useTranslation();
  const { hasAiConsent } = useProfile();
  const review = useReview();
  const { attempt, startDetection, resetDetection } = useDetection(review.addPhoto);
  const [isTakingAnotherPhoto, setIsTakingAnotherPhoto] = useState(false);
  const hasReview = review.items.length > 0;
  const isDetecting = attempt?.failure === null;
  const isReviewVisible = hasReview && !isTakingAnotherPhoto && !isDetecting;
  const failureProps = attempt?.failure && {
    failure: attempt.failure,
    onRetry: () => startDetection(attempt.photoUri),
  };

  function returnToReview(): void {
    resetDetection();
    setIsTakingAnotherPhoto(false);
  }

  function takeAnotherPhoto(): void {
    resetDetection();
    setIsTakingAnotherPhoto(true);
  }

  function handlePhoto(photoUri: string): void {
    setIsTakingAnotherPhoto(false);
    startDetection(photoUri);
  }

  function openTypedEntry(): void {
    navigation.popTo('Tabs', { screen: 'Kitchen', params: { shouldFocusField: true } });
  }

  useTemporaryPhotoCleanup();
  usePreventRemove(hasReview && !isReviewVisible, returnToReview);

  if (isReviewVisible) {
    const notice = hasAiConsent && failureProps && <DetectionFailureNotice {...failureProps} />;
    return <ReviewView review={review} notice={notice} onTakeAnotherPhoto={takeAnotherPhoto} />;
  }
  if (!hasAiConsent) return <ConsentView />;
  if (isDetecting) return <DetectingView photoUri={attempt.photoUri} onCancel={resetDetection} />;
  if (failureProps) {
    return (
      <DetectionFailureView
        {...failureProps}
        onRetake={resetDetection}
        onTypeInstead={openTypedEntry}
      />
    );
  }
  return (
    <CameraCapture
      textSection="photoCapture"
      format={INGREDIENT_PHOTO_FORMAT}
      alternative={
        hasReview
          ? { label: t('photoCapture.backToReview'), onPress: returnToReview }
          : { label: t('photoCapture.typeInstead'), onPress: openTypedEntry }
      }
      onPhoto={handlePhoto}
    />
  );
}
