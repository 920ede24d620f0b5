import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/toast/toast';
import { useSessionStatus, useUserState } from '../session/useUserState';

function useErrorToast(message: string | null): void {
  useEffect(() => {
    if (message) showToast({ tone: 'error', message });
  }, [message]);
}

/** Reports a storage failure or a rejected change once, when it starts. */
export function useDataProblemToasts(): void {
  const { t } = useTranslation();
  const hasStorageWriteFailed = useSessionStatus((status) => status.hasStorageWriteFailed);
  const wasStorageReset = useSessionStatus((status) => status.wasStorageReset);
  const rejectionReason = useUserState((state) => state.rejections[0]?.reason);

  useErrorToast(rejectionReason ? t(`common.sync.rejected.${rejectionReason}`) : null);
  useErrorToast(wasStorageReset ? t('common.sync.storageReset') : null);
  useErrorToast(hasStorageWriteFailed ? t('common.sync.writeFailed') : null);
}
