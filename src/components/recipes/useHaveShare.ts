import { useMemo } from 'react';

import { calculateHaveShare, type HaveShare } from '../../domain/haveShare';
import type { Recipe } from '../../domain/types';
import { useRecords } from '../../session/useUserState';

export function useHaveShare(recipe: Recipe): HaveShare {
  const pantryItems = useRecords('pantryItems');
  return useMemo(() => calculateHaveShare(recipe, pantryItems), [recipe, pantryItems]);
}
