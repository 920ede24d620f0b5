import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountRows } from './AccountRows';
import { formatSpeechRate } from './formatSpeechRate';
import { SpeechRateSheet } from './SpeechRateSheet';
import { PlanStatusCard } from '../../components/plans/PlanStatusCard';
import { PreferenceRows } from '../../components/preferences/PreferenceRows';
import { SheetRow } from '../../components/preferences/SheetRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { useSession } from '../../session/contexts';
import { useProfile } from '../../session/useUserState';
import { updateProfile } from '../../store/profile';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { credentials, store } = useSession();
  const profile = useProfile();
  return (
    <Screen>
      <ScreenHeader dismissal="back" title={t('common.settings')} />
      <ScreenScrollView>
        <PlanStatusCard />
        <SectionHeader title={t('settings.recipesSection')} />
        <PreferenceRows preferences={profile} onChange={(fields) => updateProfile(store, fields)}>
          <SheetRow
            icon="volume-high-outline"
            label={t('settings.speechRate.title')}
            value={formatSpeechRate(profile.speechRate)}
            renderSheet={(closeSheet) => <SpeechRateSheet onClose={closeSheet} />}
          />
        </PreferenceRows>
        <SectionHeader title={t('settings.accountSection')} detail={credentials.email} />
        <AccountRows />
      </ScreenScrollView>
    </Screen>
  );
}
