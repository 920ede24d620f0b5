import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getApiErrorCode } from '../../api/apiError';
import { getStaleLeftovers } from '../../domain/pantry';
import { useServices, useSession } from '../../session/contexts';
import type { UserStore } from '../../store/userStore';
import { generateIdeas } from '../../sync/generateIdeas';
import { showErrorToast } from '../toast/showErrorToast';
import { hideToast, showToast } from '../toast/toast';

type Precondition = 'pantry' | 'quota' | 'consent' | 'freshness';
type RequestStep = 'idle' | 'connection' | 'consent' | 'freshness';

interface IdeasRequest {
  /** The check that the request is waiting for. */
  step: RequestStep;
  /** Runs every check from the start, so a sheet calls it again once it is answered. */
  requestIdeas: () => Promise<void>;
  cancelRequest: () => void;
}

function findUnmetPrecondition(store: UserStore): Precondition | null {
  const { records, entitlement } = store.getState();
  if (records.pantryItems.length === 0) return 'pantry';
  if (entitlement?.remainingCount === 0) return 'quota';
  if (!records.profiles[0]?.hasAiConsent) return 'consent';
  const staleLeftovers = getStaleLeftovers(records.pantryItems, store.getEditContext().now);
  return staleLeftovers.length > 0 ? 'freshness' : null;
}

export function useIdeasRequest(onBeforeRequest?: () => void): IdeasRequest {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { network } = useServices();
  const session = useSession();
  const [step, setStep] = useState<RequestStep>('idle');

  async function startGeneration(): Promise<void> {
    navigation.navigate('Tabs', { screen: 'Ideas' }, { pop: true });
    try {
      await generateIdeas(session);
    } catch (error) {
      if (getApiErrorCode(error) === 'quota_exhausted') navigation.navigate('Plans');
      else showErrorToast(error);
    }
  }

  async function requestIdeas(): Promise<void> {
    hideToast();
    setStep('connection');
    const isConnected = await network.isConnected();
    setStep('idle');
    if (!isConnected) return showToast({ tone: 'error', message: t('errors.offline') });

    onBeforeRequest?.();
    Keyboard.dismiss();
    const precondition = findUnmetPrecondition(session.store);
    switch (precondition) {
      case null:
        return startGeneration();
      case 'pantry':
        return showToast({ tone: 'info', message: t('ideas.kitchenEmptied') });
      case 'quota':
        return navigation.navigate('Plans');
      default:
        return setStep(precondition);
    }
  }

  return { step, requestIdeas, cancelRequest: () => setStep('idle') };
}
