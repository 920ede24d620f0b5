import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { getRowStyle } from '../../components/recipes/getRowStyle';
import { RecipePicture } from '../../components/recipes/RecipePicture';
import { useHaveShare } from '../../components/recipes/useHaveShare';
import { Touchable } from '../../components/Touchable';
import type { Recipe } from '../../domain/types';
import { useDishPhotoUri } from '../../hooks/useDishPhotoUri';
import { formatDuration } from '../../i18n/formatDuration';
import { spacing } from '../../theme/metrics';

/** Half of the gap between two columns. */
export const TILE_MARGIN = spacing.md / 2;

export function SavedRecipeTile({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photoUri = useDishPhotoUri(recipe.id);
  const { haveCount, totalCount } = useHaveShare(recipe);
  const details = t(`saved.recipes.${haveCount === totalCount ? 'haveAll' : 'haveSome'}`, {
    duration: formatDuration(recipe.minutes),
    haveCount,
    totalCount,
  });
  return (
    <Touchable
      aria-label={t('saved.recipes.open', { title: recipe.title })}
      accessibilityHint={details}
      onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
      style={styles.tile}
    >
      <Card style={styles.card}>
        <RecipePicture
          recipe={recipe}
          photoUri={photoUri}
          illustrationSize={96}
          style={styles.picture}
        />
        <View style={styles.text}>
          <AppText
            variant="section"
            language={recipe.language}
            numberOfLines={3}
            style={styles.title}
          >
            {recipe.title}
          </AppText>
          <View style={getRowStyle(recipe.language)}>
            <AppText variant="caption" color="textSecondary" style={styles.details}>
              {details}
            </AppText>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, marginHorizontal: TILE_MARGIN, marginBottom: spacing.md },
  card: { flexGrow: 1 },
  picture: { height: 124 },
  text: { flexGrow: 1, justifyContent: 'space-between', gap: 2, padding: spacing.md },
  title: { fontSize: 16 },
  details: { flexShrink: 1 },
});
