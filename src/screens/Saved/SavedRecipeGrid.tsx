import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { NoSavedRecipes } from './NoSavedRecipes';
import { SavedRecipeTile, TILE_MARGIN } from './SavedRecipeTile';
import { useSavedRecipes } from './useSavedRecipes';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { matchesSearchQuery } from '../../domain/text';
import type { Recipe } from '../../domain/types';
import { sceneIllustrations } from '../../theme/illustrations';
import { spacing } from '../../theme/metrics';

/** At 100% text. Larger text needs proportionally more. */
const MIN_TWO_COLUMN_WIDTH = 280;

/** Includes the English names, so that a recipe in any language can be found in English. */
function getSearchText({ title, dishKey, ingredients }: Recipe): string {
  const ingredientNames = ingredients.flatMap(({ name, englishName }) => [name, englishName]);
  return [title, dishKey, ...ingredientNames].join(' ');
}

function renderTile({ item }: ListRenderItemInfo<Recipe>): ReactElement {
  return <SavedRecipeTile recipe={item} />;
}

export function SavedRecipeGrid(): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const recipes = useSavedRecipes();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingRecipes = useMemo(
    () => recipes.filter((recipe) => matchesSearchQuery(getSearchText(recipe), deferredQuery)),
    [deferredQuery, recipes],
  );

  if (recipes.length === 0) return <NoSavedRecipes />;
  return (
    <FlashList
      data={matchingRecipes}
      keyExtractor={(recipe) => recipe.id}
      renderItem={renderTile}
      numColumns={width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2}
      // The default would scroll past a recipe that is inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.search}
      ListHeaderComponent={
        <SearchField label={t('saved.recipes.search')} query={query} onChangeQuery={setQuery} />
      }
      ListEmptyComponent={
        <EmptyState
          illustration={sceneIllustrations.magnifier}
          accents={[sceneIllustrations.garlic, sceneIllustrations.carrot]}
          title={t('saved.recipes.noMatchTitle')}
          message={t('saved.recipes.noMatchMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter - TILE_MARGIN, paddingBottom: spacing.xs },
  search: { paddingHorizontal: TILE_MARGIN, paddingBottom: spacing.md },
});
