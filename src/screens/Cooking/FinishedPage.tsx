import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UsedItemsChecklist } from './UsedItemsChecklist';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { Recipe } from '../../domain/types';
import { dishIllustrations, sceneIllustrations } from '../../theme/illustrations';

export function FinishedPage({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={dishIllustrations[recipe.illustration]}
        accents={[sceneIllustrations.lemon, sceneIllustrations.party]}
        title={t('cooking.finished.title')}
        message={t('cooking.finished.message')}
      />
      <UsedItemsChecklist recipe={recipe} />
    </ScreenScrollView>
  );
}
