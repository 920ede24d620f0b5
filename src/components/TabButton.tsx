import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Touchable } from './Touchable';

export function TabButton(props: ComponentProps<typeof Touchable>): ReactElement {
  const { t } = useTranslation();
  // iOS has no trait for the tab role, so VoiceOver would read the control as plain text.
  const roleName = Platform.select({ ios: t('common.tabs.roleName') });
  return <Touchable role="tab" aria-valuetext={roleName} {...props} />;
}
