import type { ApiErrorCode } from '../../api/apiError';
import { i18n } from '../../i18n/i18n';
import { sceneIllustrations } from '../../theme/illustrations';

export type DetectionFailure = ApiErrorCode | 'nothing_recognized';

interface FailureDescription {
  illustration: number;
  title: string;
  message: string;
  /** Whether the same photo or a new one can succeed. */
  remedy: 'retry' | 'retake' | null;
}

const SPECIFIC_FAILURES = {
  nothing_recognized: { illustration: sceneIllustrations.magnifier, remedy: 'retake' },
  offline: { illustration: sceneIllustrations.antenna, remedy: 'retry' },
  timeout: { illustration: sceneIllustrations.hourglass, remedy: 'retry' },
  detection_limit_reached: { illustration: sceneIllustrations.basket, remedy: null },
} as const;

function isSpecificFailure(failure: DetectionFailure): failure is keyof typeof SPECIFIC_FAILURES {
  return failure in SPECIFIC_FAILURES;
}

export function describeFailure(failure: DetectionFailure): FailureDescription {
  if (isSpecificFailure(failure)) {
    return {
      ...SPECIFIC_FAILURES[failure],
      title: i18n.t(`photoCapture.failures.${failure}.title`),
      message: i18n.t(`photoCapture.failures.${failure}.message`),
    };
  }
  return {
    illustration: sceneIllustrations.camera,
    title: i18n.t('photoCapture.failures.otherTitle'),
    message: i18n.t(`errors.${failure}`),
    remedy: failure.startsWith('photo_') ? 'retake' : 'retry',
  };
}
