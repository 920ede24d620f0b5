import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { GradientView } from '../../components/GradientView';
import { RecoveryView } from '../../components/RecoveryView';
import { Spinner } from '../../components/Spinner';
import { useSession } from '../../session/contexts';
import { useSessionStatus } from '../../session/useUserState';
import { trySyncRecords } from '../../sync/trySyncRecords';
import { spacing } from '../../theme/metrics';

export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const syncErrorCode = useSessionStatus((status) => status.syncErrorCode);

  function retrySync(): void {
    session.status.setState({ syncErrorCode: null });
    void trySyncRecords(session);
  }

  if (syncErrorCode) {
    return (
      <RecoveryView
        title={t('common.firstSync.failedTitle')}
        message={t(`errors.${syncErrorCode}`)}
        onRetry={retrySync}
      />
    );
  }
  return (
    <GradientView gradient="brand" style={styles.screen}>
      <StatusBar style="dark" />
      <BrandMark size={52} />
      <Spinner size="large" color="text" />
      <AppText variant="bodyBold">{t('common.firstSync.loading')}</AppText>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.gutter },
});
