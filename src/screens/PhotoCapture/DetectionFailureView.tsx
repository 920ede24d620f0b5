import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFailure, type DetectionFailure } from './detectionFailure';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TextButton } from '../../components/TextButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { sceneIllustrations } from '../../theme/illustrations';

interface Props {
  failure: DetectionFailure;
  onRetry: () => void;
  onRetake: () => void;
  onTypeInstead: () => void;
}

export function DetectionFailureView({
  failure,
  onRetry,
  onRetake,
  onTypeInstead,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { remedy, ...description } = describeFailure(failure);
  useAnnouncement(description.title);

  const retakeProps = { label: t('photoCapture.takeAnother'), onPress: onRetake };
  const footer = (
    <>
      {remedy === 'retry' && <Button label={t('common.retry')} onPress={onRetry} />}
      {remedy === 'retake' && <Button {...retakeProps} />}
      <Button
        variant={remedy ? 'secondary' : 'primary'}
        label={t('photoCapture.typeInstead')}
        onPress={onTypeInstead}
      />
      {remedy === 'retry' && <TextButton {...retakeProps} />}
    </>
  );
  return (
    <Screen footer={footer}>
      <ScreenHeader dismissal="close" title={t('photoCapture.title')} />
      <ScreenScrollView>
        <EmptyState
          {...description}
          accents={[sceneIllustrations.carrot, sceneIllustrations.tomato]}
        />
      </ScreenScrollView>
    </Screen>
  );
}
