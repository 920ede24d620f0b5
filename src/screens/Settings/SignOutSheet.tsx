import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useRequest } from '../../hooks/useRequest';
import { useAuth, useSession } from '../../session/contexts';
import { useUserState } from '../../session/useUserState';
import { countUnsyncedChanges } from '../../store/userState';
import { trySyncRecords } from '../../sync/trySyncRecords';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const auth = useAuth();
  const session = useSession();
  const request = useRequest();
  const isCancelled = useRef(false);
  const [hasTriedSync, setHasTriedSync] = useState(false);
  const unsyncedCount = useUserState(countUnsyncedChanges);

  async function syncAndSignOut(): Promise<void> {
    if (unsyncedCount > 0) await trySyncRecords(session);
    if (isCancelled.current) return;
    // A successful sync still leaves the changes that the server rejected.
    if (countUnsyncedChanges(session.store.getState()) > 0) setHasTriedSync(true);
    else await auth.signOut(session);
  }

  function cancelSignOut(): void {
    isCancelled.current = true;
    onClose();
  }

  if (hasTriedSync && unsyncedCount > 0) {
    return (
      <ConfirmSheet
        title={t('settings.signOut.unsyncedTitle', { count: unsyncedCount })}
        message={t('settings.signOut.unsyncedMessage')}
        confirmLabel={t('settings.signOut.discard')}
        cancelLabel={t('settings.signOut.cancel')}
        onConfirm={() => auth.signOut(session)}
        onCancel={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirmLabel={t('settings.signOut.confirm')}
      cancelLabel={t('settings.signOut.cancel')}
      isConfirming={request.isPending}
      onConfirm={() => request.runAction(syncAndSignOut)}
      onCancel={cancelSignOut}
    />
  );
}
