import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { AddMissingButton } from './AddMissingButton';
import { IngredientsSection } from './IngredientsSection';
import { HEADER_HEIGHT, RecipeHeader } from './RecipeHeader';
import { HERO_SIZES, RecipeHero } from './RecipeHero';
import { RecipeOverview } from './RecipeOverview';
import { ReportButton } from './ReportButton';
import { StepsSection } from './StepsSection';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useDishPhotoUri } from '../../hooks/useDishPhotoUri';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import type { ScreenProps } from '../../navigation/routes';
import { useRecipe } from '../../session/useUserState';
import { gradients } from '../../theme/colors';
import { useScheme } from '../../theme/useColors';

export function RecipeScreen({ navigation, route }: ScreenProps<'Recipe'>): ReactElement {
  const { t } = useTranslation();
  const { recipeId } = route.params;
  const recipe = useRecipe(recipeId);
  const photoUri = useDishPhotoUri(recipeId);
  const scheme = useScheme();
  const isCompact = useIsCompactHeight();
  const [isHeroVisible, setIsHeroVisible] = useState(true);
  const heroSize = isCompact ? 'compact' : 'regular';
  const heroScheme = photoUri ? 'dark' : gradients[recipe.slot].scheme;

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsHeroVisible(
      event.nativeEvent.contentOffset.y < HERO_SIZES[heroSize].height - HEADER_HEIGHT,
    );
  }

  return (
    <Screen
      topEdgeScheme={isHeroVisible ? heroScheme : scheme}
      footer={
        <>
          {!isCompact && <AddMissingButton recipe={recipe} />}
          <Button
            icon="flame"
            label={t('recipe.startCooking')}
            onPress={() => navigation.navigate('Cooking', { recipeId })}
          />
        </>
      }
    >
      <RecipeHeader recipe={recipe} isOpaque={!isHeroVisible} />
      <ScreenScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <RecipeHero recipe={recipe} photoUri={photoUri} size={heroSize} />
        <RecipeOverview recipe={recipe} />
        <IngredientsSection recipe={recipe} />
        {isCompact && <AddMissingButton recipe={recipe} />}
        <StepsSection recipe={recipe} />
        <ReportButton recipeId={recipeId} />
      </ScreenScrollView>
    </Screen>
  );
}
