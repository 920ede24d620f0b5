import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '../../components/Badge';
import { RecipePicture } from '../../components/recipes/RecipePicture';
import type { Recipe } from '../../domain/types';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';

const CORNER_RADIUS = 32;

/** `height` excludes the top inset. The compact illustration ends above the badge. */
export const HERO_SIZES = {
  regular: { height: 190, illustrationSize: 160 },
  compact: { height: 140, illustrationSize: 92 },
};

interface Props {
  recipe: Recipe;
  photoUri: string | null;
  size: keyof typeof HERO_SIZES;
}

export function RecipeHero({ recipe, photoUri, size }: Props): ReactElement {
  const { t } = useTranslation();
  const { backdrop } = useColors();
  const insets = useSafeAreaInsets();
  const { height, illustrationSize } = HERO_SIZES[size];
  return (
    <RecipePicture
      recipe={recipe}
      photoUri={photoUri}
      illustrationSize={illustrationSize}
      style={[styles.hero, { height: insets.top + height, paddingTop: insets.top + spacing.sm }]}
    >
      {photoUri && (
        <LinearGradient
          colors={[backdrop, 'transparent']}
          style={[styles.statusBarScrim, { height: insets.top * 2 }]}
        />
      )}
      <Badge label={t(`common.slots.${recipe.slot}`)} style={styles.badge} />
    </RecipePicture>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'flex-start',
    marginHorizontal: -spacing.gutter,
    borderBottomLeftRadius: CORNER_RADIUS,
    borderBottomRightRadius: CORNER_RADIUS,
  },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  badge: { position: 'absolute', left: spacing.gutter, bottom: spacing.lg },
});
