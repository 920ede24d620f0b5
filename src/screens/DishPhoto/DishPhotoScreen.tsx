import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DishPhotoPreview } from './DishPhotoPreview';
import { StampCanvas } from './StampCanvas';
import { useDeferredRemoval } from './useDeferredRemoval';
import { useDishPhoto } from './useDishPhoto';
import { CameraCapture } from '../../components/camera/CameraCapture';
import { useTemporaryPhotoCleanup } from '../../components/camera/useTemporaryPhotoCleanup';
import { DISH_PHOTO_FORMAT } from '../../domain/photoSizing';
import type { CookEvent } from '../../domain/types';
import { formatFullDate } from '../../i18n/formatDate';
import type { ScreenProps } from '../../navigation/routes';
import { useRecipe, useRecords } from '../../session/useUserState';

function useCookEvent(cookEventId: string): CookEvent {
  const cookEvent = useRecords('cookEvents').find(({ id }) => id === cookEventId);
  if (!cookEvent) throw new Error(`cookEvents has no record ${cookEventId}`);
  return cookEvent;
}

export function DishPhotoScreen({ navigation, route }: ScreenProps<'DishPhoto'>): ReactElement {
  const { t } = useTranslation();
  const cookEvent = useCookEvent(route.params.cookEventId);
  const recipe = useRecipe(cookEvent.recipeId);
  const { state, ...editor } = useDishPhoto(cookEvent);

  useTemporaryPhotoCleanup();
  useDeferredRemoval(state.status);
  usePreventRemove(state.status === 'camera' && editor.hasSavedPhoto, editor.showSavedPhoto);

  if (state.status === 'camera') {
    return (
      <CameraCapture
        textSection="dishPhoto"
        format={DISH_PHOTO_FORMAT}
        alternative={{ label: t('dishPhoto.notNow'), onPress: () => navigation.goBack() }}
        onPhoto={editor.startSaving}
      />
    );
  }
  const date = formatFullDate(cookEvent.cookedAt);
  return (
    <DishPhotoPreview
      {...state}
      photoLabel={t('dishPhoto.photoLabel', { title: recipe.title, date })}
      onRetry={() => editor.startSaving(state.uri)}
      onRetake={editor.openCamera}
    >
      {state.status === 'saving' && (
        <StampCanvas
          photoUri={state.uri}
          recipe={recipe}
          cookedAt={cookEvent.cookedAt}
          onReady={(canvas) => editor.saveCanvas(state.uri, canvas)}
          onError={() => editor.reportFailure(state.uri)}
        />
      )}
    </DishPhotoPreview>
  );
}
