import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useSessionStatus, useUserState } from '../session/useUserState';
import { countUnsyncedChanges } from '../store/userState';
import { radii, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useColors';

const ICONS = {
  notSaved: 'warning-outline',
  offline: 'cloud-offline-outline',
  pending: 'cloud-upload-outline',
} satisfies Record<string, IconName>;

function useSyncProblem(): keyof typeof ICONS | null {
  const hasStorageWriteFailed = useSessionStatus((status) => status.hasStorageWriteFailed);
  const syncErrorCode = useSessionStatus((status) => status.syncErrorCode);
  // An edit whose first upload is still in flight is not a problem.
  const hasDelayedChanges = useUserState(
    (state) =>
      state.rejections.length > 0 || (syncErrorCode !== null && countUnsyncedChanges(state) > 0),
  );
  if (hasStorageWriteFailed) return 'notSaved';
  if (syncErrorCode === 'offline') return 'offline';
  return hasDelayedChanges ? 'pending' : null;
}

export function SyncIndicator(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const problem = useSyncProblem();
  if (!problem) return null;
  return (
    <View style={styles.indicator}>
      <Icon name={ICONS[problem]} size={12} color="textSecondary" />
      <AppText variant="tiny" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {t(`common.sync.${problem}`)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
}));
