import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { RecipeIngredientList } from '../../components/recipes/RecipeIngredientList';
import { Sheet } from '../../components/Sheet';
import type { Recipe } from '../../domain/types';

export function IngredientsButton({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Chip
        label={t('cooking.ingredients')}
        leading={<Icon name="list" size={18} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('cooking.ingredients')} onClose={() => setIsSheetOpen(false)}>
          <RecipeIngredientList recipe={recipe} />
        </Sheet>
      )}
    </>
  );
}
