import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SetupHeader } from './SetupHeader';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { playHaptic } from '../../components/playHaptic';
import { PreferenceRows } from '../../components/preferences/PreferenceRows';
import { formatCurrencyNote } from '../../components/preferences/preferenceText';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { createDefaultPreferences } from '../../domain/preferences';
import { useServices, useSession } from '../../session/contexts';
import { completeSetup } from '../../store/profile';
import { spacing } from '../../theme/metrics';

/** With larger text, a pinned disclosure would leave no room for the rows. */
const MAX_PINNED_FONT_SCALE = 1.3;

export function SetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { getLocales } = useServices();
  const { credentials, store } = useSession();
  const [preferences, setPreferences] = useState(() => createDefaultPreferences(getLocales()));
  const isConsentPinned = useWindowDimensions().fontScale <= MAX_PINNED_FONT_SCALE;

  function handleAgree(): void {
    playHaptic();
    completeSetup(store, credentials.userId, preferences);
  }

  // One element, so that the button is never on screen without the disclosure.
  const consent = (
    <>
      <Notice icon="sparkles" message={t('common.aiConsent.disclosure')} />
      <Button label={t('auth.setup.agree')} onPress={handleAgree} />
    </>
  );
  return (
    <Screen footer={isConsentPinned && consent}>
      <ScreenScrollView>
        <SetupHeader />
        <PreferenceRows
          preferences={preferences}
          onChange={(fields) => setPreferences({ ...preferences, ...fields })}
        />
        <AppText variant="caption" color="textSecondary" style={styles.currencyNote}>
          {formatCurrencyNote(preferences.country)}
        </AppText>
        {!isConsentPinned && consent}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  currencyNote: { paddingLeft: spacing.md },
});
