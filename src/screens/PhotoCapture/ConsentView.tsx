import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AiConsentSheet } from '../../components/AiConsentSheet';
import { FramingGuide } from '../../components/camera/FramingGuide';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ConsentView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  return (
    <>
      <Screen scheme="dark">
        <ScreenHeader dismissal="close" title={t('photoCapture.title')} />
        <FramingGuide />
      </Screen>
      {isFocused && <AiConsentSheet onDecline={() => navigation.goBack()} />}
    </>
  );
}
