import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sceneIllustrations } from '../../theme/illustrations';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ScreenScrollView } from '../ScreenScrollView';
import { TextButton } from '../TextButton';
import type { CameraProblem } from './useCameraAccess';

export interface CameraProblemProps {
  /** The catalogue section that has the title, the hint and the reason for the permission. */
  textSection: 'photoCapture' | 'dishPhoto';
  /** The way to continue without a photo. */
  alternative: { label: string; onPress: () => void };
  problem: CameraProblem;
  isLoadingPhoto: boolean;
  onResolve: () => void;
  onPickPhoto: () => void;
}

export function CameraProblemView({
  textSection,
  alternative,
  problem,
  isLoadingPhoto,
  onResolve,
  onPickPhoto,
}: CameraProblemProps): ReactElement {
  const { t } = useTranslation();
  const title =
    problem === 'unavailable'
      ? t('photoCapture.camera.unavailableTitle')
      : t(`${textSection}.permissionTitle`);
  const purpose = t(`${textSection}.purpose`);
  return (
    <Screen
      footer={
        <>
          <Button label={t(`photoCapture.camera.actions.${problem}`)} onPress={onResolve} />
          <Button variant="secondary" {...alternative} />
          <TextButton
            label={t('photoCapture.camera.gallery')}
            isDisabled={isLoadingPhoto}
            onPress={onPickPhoto}
          />
        </>
      }
    >
      <ScreenHeader dismissal="close" title={t(`${textSection}.title`)} />
      <ScreenScrollView>
        <EmptyState
          illustration={sceneIllustrations.camera}
          accents={[sceneIllustrations.broccoli, sceneIllustrations.cheese]}
          title={title}
          message={t(`photoCapture.camera.messages.${problem}`, { purpose })}
        />
      </ScreenScrollView>
    </Screen>
  );
}
