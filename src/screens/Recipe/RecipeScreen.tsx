import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RecipeIngredientList } from '../../components/recipes/RecipeIngredientList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { ScreenProps } from '../../navigation/routes';
import { useUserState } from '../../session/useUserState';

export function RecipeScreen({ navigation, route }: ScreenProps<'Recipe'>): ReactElement {
  const { t } = useTranslation();
  const { recipeId } = route.params;
  const recipe = useUserState((state) => state.recipesById[recipeId]);
  if (!recipe) throw new Error(`recipesById has no recipe ${recipeId}`);
  return (
    <Screen
      footer={
        <Button
          icon="flame"
          label={t('recipe.startCooking')}
          onPress={() => navigation.navigate('Cooking', { recipeId })}
        />
      }
    >
      <ScreenHeader dismissal="back" title={recipe.title} titleLanguage={recipe.language} />
      <ScreenScrollView>
        <RecipeIngredientList recipe={recipe} />
      </ScreenScrollView>
    </Screen>
  );
}
