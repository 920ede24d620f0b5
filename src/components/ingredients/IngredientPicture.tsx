import type { ReactElement } from 'react';

import { getIngredientIllustration } from '../../domain/catalogue';
import { useProfile } from '../../session/useUserState';
import { ingredientIllustrations } from '../../theme/ingredientIllustrations';
import { Illustration } from '../Illustration';

interface Props {
  name: string;
  isLeftover?: boolean;
}

/** The small picture before a name in a chip. */
export function IngredientPicture(item: Props): ReactElement {
  const { language } = useProfile();
  const source = ingredientIllustrations[getIngredientIllustration(item, language)];
  return <Illustration source={source} size={20} />;
}
