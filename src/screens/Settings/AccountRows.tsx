import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';
import { CardRowGroup } from '../../components/CardRow';
import { PreferenceRow } from '../../components/preferences/PreferenceRow';
import { SheetRow } from '../../components/preferences/SheetRow';

export function AccountRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CardRowGroup>
      <PreferenceRow
        icon="shield-checkmark-outline"
        label={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <SheetRow
        icon="log-out-outline"
        label={t('settings.signOut.label')}
        renderSheet={(closeSheet) => <SignOutSheet onClose={closeSheet} />}
      />
      <SheetRow
        icon="trash-outline"
        label={t('settings.deleteAccount.label')}
        isDestructive
        renderSheet={(closeSheet) => <DeleteAccountSheet onClose={closeSheet} />}
      />
    </CardRowGroup>
  );
}
