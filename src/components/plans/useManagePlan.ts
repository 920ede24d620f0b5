import { useTranslation } from 'react-i18next';

import { assertBillingError } from '../../services/billing';
import { useServices } from '../../session/contexts';
import { useEntitlement } from '../../session/useUserState';
import { showToast } from '../toast/toast';

/** Returns a function that opens the subscription in the store that bills it. */
export function useManagePlan(): () => Promise<void> {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { plan, store } = useEntitlement();

  return async () => {
    try {
      await billing.manage({ plan, store });
    } catch (error) {
      assertBillingError(error);
      showToast({ tone: 'error', message: t('plans.toasts.storeFailed') });
    }
  };
}
