import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GenerationControls } from './GenerationControls';
import { StatusCard } from './StatusCard';
import type { ApiErrorCode } from '../../api/apiError';
import { EmptyState } from '../../components/EmptyState';
import { dishIllustrations, sceneIllustrations } from '../../theme/illustrations';

interface Props {
  errorCode: ApiErrorCode;
  /** Leaves room for the previous ideas. */
  isCompact: boolean;
}

export function FailedGeneration({ errorCode, isCompact }: Props): ReactElement {
  const { t } = useTranslation();
  const content = {
    illustration: dishIllustrations.plate,
    title: t(
      errorCode === 'generation_pending' ? 'ideas.failed.pendingTitle' : 'ideas.failed.title',
    ),
    message: t(`errors.${errorCode}`),
    children: <GenerationControls label={t('common.retry')} />,
  };
  return isCompact ? (
    <StatusCard {...content} />
  ) : (
    <EmptyState {...content} accents={[sceneIllustrations.chilli, sceneIllustrations.lemon]} />
  );
}
