import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useAuth } from '../../session/contexts';
import { spacing } from '../../theme/metrics';

const REASON_NOTICES = {
  unauthorized: { tone: 'warning', icon: 'lock-closed' },
  account_deleted: { tone: 'info', icon: 'checkmark-circle' },
} as const;

/** The headline, then what the app does or why the last session ended. */
export function WelcomeIntro(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactHeight();
  const reason = useStore(useAuth().store, (state) => state.status === 'signedOut' && state.reason);
  return (
    <View style={styles.intro}>
      <AppText role="heading" variant={isCompact ? 'subtitle' : 'title'}>
        {t('auth.welcome.title')}
      </AppText>
      {reason && reason !== 'signed_out' ? (
        <Notice {...REASON_NOTICES[reason]} message={t(`errors.${reason}`)} />
      ) : (
        <AppText color="textSecondary">{t('auth.welcome.message')}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, paddingTop: spacing.sm },
});
