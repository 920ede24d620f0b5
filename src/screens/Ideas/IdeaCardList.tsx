import type { ReactElement, ReactNode } from 'react';
import Animated, { FadeInDown, FadeOut, LinearTransition } from 'react-native-reanimated';

import { IdeaCard } from './IdeaCard';
import type { Recipe } from '../../domain/types';
import { durationsMs } from '../../theme/metrics';

const STAGGER_DELAY_MS = 110;
const LAYOUT_TRANSITION = LinearTransition.duration(durationsMs.medium);

interface Props {
  recipes: Recipe[];
  /** Moves with the cards when one is skipped. */
  footer?: ReactNode;
}

export function IdeaCardList({ recipes, footer }: Props): ReactElement {
  return (
    <>
      {recipes.map((recipe, index) => (
        <Animated.View
          key={recipe.id}
          entering={FadeInDown.duration(durationsMs.medium).delay(index * STAGGER_DELAY_MS)}
          exiting={FadeOut.duration(durationsMs.short)}
          layout={LAYOUT_TRANSITION}
        >
          <IdeaCard recipe={recipe} />
        </Animated.View>
      ))}
      {footer ? <Animated.View layout={LAYOUT_TRANSITION}>{footer}</Animated.View> : null}
    </>
  );
}
