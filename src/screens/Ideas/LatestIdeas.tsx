import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailedGeneration } from './FailedGeneration';
import { GenerationControls } from './GenerationControls';
import { IdeaCardList } from './IdeaCardList';
import { useIdeas } from './useIdeas';
import type { ApiErrorCode } from '../../api/apiError';
import { EmptyState } from '../../components/EmptyState';
import type { GenerationSummary } from '../../store/userState';
import { dishIllustrations, sceneIllustrations } from '../../theme/illustrations';

interface Props {
  generation: GenerationSummary | undefined;
  /** Why the generation after this one failed, or null. */
  errorCode: ApiErrorCode | null;
}

export function LatestIdeas({ generation, errorCode }: Props): ReactElement {
  const { t } = useTranslation();
  const recipes = useIdeas(generation);

  if (recipes.length > 0 || errorCode) {
    return (
      <>
        {errorCode && <FailedGeneration errorCode={errorCode} isCompact={recipes.length > 0} />}
        <IdeaCardList
          recipes={recipes}
          footer={!errorCode && <GenerationControls label={t('ideas.getDifferentIdeas')} />}
        />
      </>
    );
  }
  return generation ? (
    <EmptyState
      illustration={dishIllustrations.plate}
      accents={[sceneIllustrations.broccoli, sceneIllustrations.corn]}
      title={t('ideas.allSkipped.title')}
      message={t('ideas.allSkipped.message')}
    >
      <GenerationControls label={t('ideas.getDifferentIdeas')} />
    </EmptyState>
  ) : (
    <EmptyState
      illustration={dishIllustrations.stew}
      accents={[sceneIllustrations.carrot, sceneIllustrations.tomato]}
      title={t('ideas.empty.title')}
      message={t('ideas.empty.message')}
    >
      <GenerationControls />
    </EmptyState>
  );
}
