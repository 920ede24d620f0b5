import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IdeaCardSkeleton } from './IdeaCardSkeleton';
import { StatusCard } from './StatusCard';
import { slotValues } from '../../api/generated';
import { Spinner } from '../../components/Spinner';
import { dishIllustrations } from '../../theme/illustrations';

export function PendingGeneration(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StatusCard
        illustration={dishIllustrations.stew}
        title={t('ideas.waiting.title')}
        message={t('ideas.waiting.message')}
        trailing={<Spinner size="large" />}
      />
      {slotValues.map((slot) => (
        <IdeaCardSkeleton key={slot} slot={slot} />
      ))}
    </>
  );
}
