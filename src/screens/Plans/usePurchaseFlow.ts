import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/apiError';
import { showErrorToast } from '../../components/toast/showErrorToast';
import { hideToast, showToast } from '../../components/toast/toast';
import {
  getPlanAction,
  isCurrentOrNextPlan,
  isPurchaseAction,
  type PaidPlan,
} from '../../domain/plans';
import { BillingError, type StoreTransaction } from '../../services/billing';
import { useServices, useSession } from '../../session/contexts';
import { useEntitlement, useUserState } from '../../session/useUserState';
import { hasPendingPurchases } from '../../store/pendingPurchases';
import { refreshEntitlement } from '../../sync/refreshEntitlement';
import { mergePendingTransactions, submitTransaction } from '../../sync/transactions';

type Step = 'purchasing' | 'confirming' | 'restoring';

/** Why the last attempt gave no plan. Null when there is nothing to explain, or a toast did. */
type Outcome = 'pending' | 'unchanged' | 'otherAccount' | null;

export interface PurchaseFlow {
  step: Step | null;
  outcome: Outcome;
  hasUnconfirmedPayment: boolean;
  /** The plan bought on this screen, once the entitlement has it. */
  purchasedPlan: PaidPlan | null;
  purchasePlan: (plan: PaidPlan) => void;
  restorePurchases: () => void;
  confirmPayment: () => void;
}

export function usePurchaseFlow(): PurchaseFlow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { billing, network } = useServices();
  const session = useSession();
  const entitlement = useEntitlement();
  const isPurchasePending = useUserState(hasPendingPurchases);
  const [step, setStep] = useState<Step | null>(null);
  const [outcome, setOutcome] = useState<Outcome>(null);
  const [requestedPlan, setRequestedPlan] = useState<PaidPlan | null>(null);
  // Two taps can arrive before the render that disables the button.
  const isRunning = useRef(false);

  async function runAttempt(firstStep: Step, attempt: () => Promise<Outcome>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    hideToast();
    setOutcome(null);
    setStep(firstStep);
    try {
      setOutcome(await attempt());
    } catch (error) {
      if (!(error instanceof BillingError)) return showErrorToast(error);
      const key = firstStep === 'purchasing' ? 'purchaseFailed' : 'storeFailed';
      showToast({ tone: 'error', message: t(`plans.toasts.${key}`) });
    } finally {
      isRunning.current = false;
      setStep(null);
    }
  }

  async function purchasePlan(plan: PaidPlan): Promise<Outcome> {
    // No payment starts while the server is down, or after a purchase on another phone.
    const action = getPlanAction(await refreshEntitlement(session), plan, billing.store);
    if (!isPurchaseAction(action) || !navigation.isFocused()) return null;

    setRequestedPlan(plan);
    const purchase = await billing.purchase(plan, session.credentials.userId);
    if (purchase.status === 'cancelled') return null;
    if (purchase.status === 'pending') return 'pending';

    setStep('confirming');
    const transaction = { id: purchase.transactionId, isFinished: false };
    const result = await submitTransaction(session, billing, transaction);
    // When the plan did change, `purchasedPlan` replaces the view that shows the outcome.
    return result === 'purchase_owned_by_other_account' ? 'otherAccount' : 'unchanged';
  }

  async function submitAndReport(storeTransactions: StoreTransaction[]): Promise<Outcome> {
    const results = await Promise.all(
      mergePendingTransactions(session, storeTransactions).map((transaction) =>
        submitTransaction(session, billing, transaction),
      ),
    );
    if (results.includes('purchase_owned_by_other_account')) return 'otherAccount';

    // The server also confirms the transaction of an expired plan.
    const plan = session.store.getState().entitlement?.plan ?? 'free';
    if (results.includes('confirmed') && plan !== 'free') {
      const message = t('plans.toasts.planActive', { plan: t(`plans.names.${plan}`) });
      showToast({ tone: 'success', message });
    } else {
      showToast({ tone: 'info', message: t('plans.toasts.nothingToRestore') });
    }
    return null;
  }

  async function restorePurchases(): Promise<Outcome> {
    // Offline, Google Play answers from a cache that can lack the plan.
    if (!(await network.isConnected())) throw new ApiError('offline', 'Restore needs a connection');
    const result = await billing.restore();
    return result.status === 'restored' ? submitAndReport(result.transactions) : null;
  }

  const isPurchased = requestedPlan !== null && isCurrentOrNextPlan(entitlement, requestedPlan);
  return {
    step,
    outcome,
    hasUnconfirmedPayment: isPurchasePending && step === null,
    purchasedPlan: isPurchased ? requestedPlan : null,
    purchasePlan: (plan) => runAttempt('purchasing', () => purchasePlan(plan)),
    restorePurchases: () => runAttempt('restoring', restorePurchases),
    confirmPayment: () => runAttempt('confirming', () => submitAndReport([])),
  };
}
