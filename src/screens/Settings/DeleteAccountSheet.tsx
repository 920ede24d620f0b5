import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiErrorCode } from '../../api/apiError';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FieldError } from '../../components/FieldError';
import { Notice } from '../../components/Notice';
import { ManagePlanButton } from '../../components/plans/ManagePlanButton';
import { useRequest } from '../../hooks/useRequest';
import { useAuth, useSession } from '../../session/contexts';
import { useEntitlement } from '../../session/useUserState';

/** Without the server's own response, it may have deleted the account. */
const UNCONFIRMED_ERROR_CODES: ApiErrorCode[] = ['timeout', 'network_error', 'invalid_response'];

function classifyFailure(errorCode: ApiErrorCode): 'offline' | 'unconfirmed' | 'refused' {
  if (errorCode === 'offline') return 'offline';
  return UNCONFIRMED_ERROR_CODES.includes(errorCode) ? 'unconfirmed' : 'refused';
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const auth = useAuth();
  const session = useSession();
  const billingStore = useEntitlement().store;
  const { isPending, errorCode, runAction } = useRequest();

  function handleCancel(): void {
    // A sent deletion cannot be withdrawn.
    if (!isPending) onClose();
  }

  return (
    <ConfirmSheet
      title={t('settings.deleteAccount.title')}
      message={t('settings.deleteAccount.message')}
      confirmLabel={t('settings.deleteAccount.confirm')}
      cancelLabel={t('settings.deleteAccount.cancel')}
      isConfirming={isPending}
      onConfirm={() => runAction(() => auth.deleteAccount(session))}
      onCancel={handleCancel}
    >
      {errorCode && (
        <FieldError message={t(`settings.deleteAccount.failures.${classifyFailure(errorCode)}`)} />
      )}
      {billingStore && (
        <>
          <Notice
            tone="warning"
            icon="card"
            message={t(`settings.deleteAccount.billing.${billingStore}`)}
          />
          <ManagePlanButton />
        </>
      )}
    </ConfirmSheet>
  );
}
