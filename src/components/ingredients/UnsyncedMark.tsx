import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsRejected } from '../../session/useUserState';
import { Icon } from '../Icon';

/** Marks a record that the server refused. */
export function UnsyncedMark({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation();
  const isRejected = useIsRejected(recordId);
  if (!isRejected) return null;
  return (
    <View accessible role="img" aria-label={t('kitchen.unsynced')}>
      <Icon name="cloud-offline-outline" color="warning" />
    </View>
  );
}
