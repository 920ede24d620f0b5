import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UsedItemsChecklist } from './UsedItemsChecklist';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { Recipe } from '../../domain/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { dishIllustrations, sceneIllustrations } from '../../theme/illustrations';

export function FinishedPage({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  const title = t('cooking.finished.title');
  useAnnouncement(title);

  return (
    <ScreenScrollView>
      <EmptyState
        illustration={dishIllustrations[recipe.illustration]}
        accents={[sceneIllustrations.lemon, sceneIllustrations.party]}
        title={title}
        message={t('cooking.finished.message')}
      />
      <UsedItemsChecklist recipe={recipe} />
    </ScreenScrollView>
  );
}
