import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { formatNames } from '../../components/ingredients/editMessages';
import { playHaptic } from '../../components/playHaptic';
import { showToast, type Toast } from '../../components/toast/toast';
import type { Recipe } from '../../domain/types';
import { useSession } from '../../session/contexts';
import { addMissingIngredients, type MissingIngredientsResult } from '../../store/shopping';

function createResultToast(
  { addedNames, alreadyListedNames, rejectedNames }: MissingIngredientsResult,
  t: TFunction,
): Toast {
  const addedText =
    addedNames.length > 0 ? t('recipe.addMissing.added', { names: formatNames(addedNames) }) : '';
  if (rejectedNames.length > 0) {
    const rejectedText = t('shopping.result.limit_reached', { names: formatNames(rejectedNames) });
    return { tone: 'error', message: `${addedText} ${rejectedText}`.trim() };
  }
  if (addedText) return { tone: 'success', message: addedText };
  const outcome = alreadyListedNames.length > 0 ? 'alreadyListed' : 'nothingMissing';
  return { tone: 'info', message: t(`recipe.addMissing.${outcome}`) };
}

export function AddMissingButton({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();

  function handlePress(): void {
    const result = addMissingIngredients(store, recipe);
    if (result.addedNames.length > 0) playHaptic();
    showToast(createResultToast(result, t));
  }

  return (
    <Button
      variant="secondary"
      icon="cart-outline"
      label={t('recipe.addMissing.button')}
      onPress={handlePress}
    />
  );
}
