import type { ReactElement } from 'react';
import Animated, { FadeInDown, FadeOut, LinearTransition } from 'react-native-reanimated';

import type { Recipe } from '../../domain/types';
import { durationsMs } from '../../theme/metrics';
import { IdeaCard } from './IdeaCard';

const STAGGER_DELAY_MS = 110;

export function IdeaCardList({ recipes }: { recipes: Recipe[] }): ReactElement[] {
  return recipes.map((recipe, index) => (
    <Animated.View
      key={recipe.id}
      entering={FadeInDown.duration(durationsMs.medium).delay(index * STAGGER_DELAY_MS)}
      exiting={FadeOut.duration(durationsMs.short)}
      layout={LinearTransition.duration(durationsMs.medium)}
    >
      <IdeaCard recipe={recipe} />
    </Animated.View>
  ));
}
