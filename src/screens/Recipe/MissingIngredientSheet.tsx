import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { showPantryEditToast } from '../../components/ingredients/showPantryEditToast';
import { playHaptic } from '../../components/playHaptic';
import { RecipeIngredientRow } from '../../components/recipes/RecipeIngredientRow';
import { Sheet } from '../../components/Sheet';
import { findShoppingItem } from '../../domain/shoppingEdits';
import type { Language, RecipeIngredient } from '../../domain/types';
import { useSession } from '../../session/contexts';
import { useRecords } from '../../session/useUserState';
import { addToPantry } from '../../store/pantry';
import { checkOffShoppingItem } from '../../store/shopping';

interface Props {
  ingredient: RecipeIngredient;
  language: Language;
  onClose: () => void;
}

export function MissingIngredientSheet({ ingredient, language, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const shoppingItem = findShoppingItem(useRecords('shoppingItems'), ingredient, language);
  const status = shoppingItem ? 'listed' : 'missing';

  function handleConfirm(): void {
    const { name, englishName } = ingredient;
    const result = shoppingItem
      ? checkOffShoppingItem(store, shoppingItem.id)
      : addToPantry(store, [{ name, englishName, quantityText: null, isLeftover: false }], 'typed');
    if (result) showPantryEditToast(result);
    if (result?.rejections.length === 0) playHaptic();
    onClose();
  }

  return (
    <Sheet
      title={t('recipe.missingIngredient.title')}
      onClose={onClose}
      footer={
        <Button
          icon="checkmark"
          label={t('recipe.missingIngredient.confirm')}
          onPress={handleConfirm}
        />
      }
    >
      <Card>
        <RecipeIngredientRow ingredient={ingredient} language={language} status={status} />
      </Card>
      <AppText color="textSecondary">{t(`recipe.missingIngredient.effect.${status}`)}</AppText>
    </Sheet>
  );
}
