import { useTranslation } from 'react-i18next';

import { useSession } from '../../session/contexts';
import { useUserState } from '../../session/useUserState';
import { saveRecipe, unsaveRecipe } from '../../store/recipes';
import type { IconName } from '../Icon';
import { playHaptic } from '../playHaptic';
import { showToast } from '../toast/toast';

interface SaveButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** The props of a button that toggles whether `recipeId` is saved. */
export function useSaveButtonProps(recipeId: string): SaveButtonProps {
  const { t } = useTranslation();
  const { store } = useSession();
  const isSaved = useUserState(({ records }) =>
    records.savedRecipes.some((savedRecipe) => savedRecipe.recipeId === recipeId),
  );

  function handleSave(): void {
    saveRecipe(store, recipeId);
    playHaptic();
  }

  function handleUnsave(): void {
    const onUndo = unsaveRecipe(store, recipeId);
    showToast({ tone: 'info', message: t('recipe.unsaved'), onUndo });
  }

  return isSaved
    ? { icon: 'bookmark', label: t('recipe.saved'), onPress: handleUnsave }
    : { icon: 'bookmark-outline', label: t('common.save'), onPress: handleSave };
}
