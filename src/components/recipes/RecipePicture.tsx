import { Image } from 'expo-image';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Recipe } from '../../domain/types';
import { dishIllustrations } from '../../theme/illustrations';
import { GradientView } from '../GradientView';
import { Illustration } from '../Illustration';

interface Props extends PropsWithChildren {
  recipe: Recipe;
  /** The cook's own photo, which replaces the illustration. */
  photoUri: string | null;
  illustrationSize: number;
  style: StyleProp<ViewStyle>;
}

export function RecipePicture({
  recipe,
  photoUri,
  illustrationSize,
  style,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <GradientView gradient={recipe.slot} style={[styles.picture, style]}>
      {photoUri ? (
        <Image
          accessibilityLabel={t('recipe.photo')}
          source={{ uri: photoUri }}
          recyclingKey={photoUri}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Illustration source={dishIllustrations[recipe.illustration]} size={illustrationSize} />
      )}
      {children}
    </GradientView>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
