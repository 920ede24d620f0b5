import { usePreventRemove } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { CameraCapture } from '../../components/camera/CameraCapture';
import { PhotoFrame } from '../../components/camera/PhotoFrame';
import { useTemporaryPhotoCleanup } from '../../components/camera/useTemporaryPhotoCleanup';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { DISH_PHOTO_FORMAT } from '../../domain/photoSizing';
import type { CookEvent, Recipe } from '../../domain/types';
import { formatFullDate } from '../../i18n/formatDate';
import type { ScreenProps } from '../../navigation/routes';
import { useRecords, useUserState } from '../../session/useUserState';
import { durationsMs } from '../../theme/metrics';
import { ShareButton } from './ShareButton';
import { StampCanvas } from './StampCanvas';
import { useDeferredRemoval } from './useDeferredRemoval';
import { useDishPhoto } from './useDishPhoto';

function useCookedRecipe(cookEventId: string): { cookEvent: CookEvent; recipe: Recipe } {
  const cookEvent = useRecords('cookEvents').find(({ id }) => id === cookEventId);
  const recipe = useUserState((state) => cookEvent && state.recipesById[cookEvent.recipeId]);
  if (!cookEvent || !recipe) throw new Error(`No recipe for cookEventId ${cookEventId}`);
  return { cookEvent, recipe };
}

export function DishPhotoScreen({ navigation, route }: ScreenProps<'DishPhoto'>): ReactElement {
  const { t } = useTranslation();
  const { cookEvent, recipe } = useCookedRecipe(route.params.cookEventId);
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

  const { status, uri } = state;
  const date = formatFullDate(cookEvent.cookedAt);
  const footer = (
    <>
      {status === 'failed' ? (
        <>
          <Notice tone="error" icon="alert-circle" message={t('dishPhoto.saveFailed')} />
          <Button label={t('common.retry')} onPress={() => editor.startSaving(uri)} />
        </>
      ) : (
        <ShareButton uri={uri} isSaving={status === 'saving'} />
      )}
      <Button
        variant="secondary"
        label={t('dishPhoto.retake')}
        isDisabled={status === 'saving'}
        onPress={editor.openCamera}
      />
    </>
  );
  return (
    <Screen scheme="dark" footer={footer}>
      <ScreenHeader dismissal="close" title={t('dishPhoto.title')} />
      <PhotoFrame aspectRatio={DISH_PHOTO_FORMAT.aspectRatio}>
        <Image
          accessible
          accessibilityLabel={t('dishPhoto.photoLabel', { title: recipe.title, date })}
          source={uri}
          cachePolicy="none"
          transition={durationsMs.medium}
          style={StyleSheet.absoluteFill}
        />
      </PhotoFrame>
      {status === 'saving' && (
        <StampCanvas
          photoUri={uri}
          recipe={recipe}
          cookedAt={cookEvent.cookedAt}
          onReady={(canvas) => editor.saveCanvas(uri, canvas)}
          onError={() => editor.reportFailure(uri)}
        />
      )}
    </Screen>
  );
}
