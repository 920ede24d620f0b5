import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeFailure, type DetectionFailure } from './detectionFailure';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface Props {
  failure: DetectionFailure;
  onRetry: () => void;
}

/** Says, in an open review, why a further photo added nothing. */
export function DetectionFailureNotice({ failure, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, message, remedy } = describeFailure(failure);
  const summary = t('photoCapture.failures.summary', { title, message });
  useAnnouncement(summary);
  return (
    <View>
      <Notice tone="warning" icon="camera-outline" message={summary} />
      {remedy === 'retry' && (
        <TextButton
          icon="refresh"
          label={t('photoCapture.failures.retryPhoto')}
          onPress={onRetry}
        />
      )}
    </View>
  );
}
