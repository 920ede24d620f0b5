import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIdeas } from './useIdeas';
import { TabHeader } from '../../components/TabHeader';
import { useRecords } from '../../session/useUserState';
import type { GenerationSummary } from '../../store/userState';

interface Props {
  generation: GenerationSummary | undefined;
  isWaiting: boolean;
}

export function IdeasHeader({ generation, isWaiting }: Props): ReactElement {
  const { t } = useTranslation();
  const pantryItems = useRecords('pantryItems');
  const ideaCount = useIdeas(generation).length;
  const itemCount = isWaiting ? pantryItems.length : generation?.pantryItemCount;
  return (
    <TabHeader
      eyebrow={itemCount ? t('ideas.source', { count: itemCount }) : t('common.appName')}
      title={isWaiting ? t('ideas.waiting.screenTitle') : t('ideas.title', { count: ideaCount })}
    />
  );
}
