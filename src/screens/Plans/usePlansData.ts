import { useEffect, useReducer, useState } from 'react';

import { showErrorToast } from '../../components/toast/showErrorToast';
import { assertBillingError, type Billing, type PlanPrices } from '../../services/billing';
import { useServices, useSession } from '../../session/contexts';
import { refreshEntitlement } from '../../sync/refreshEntitlement';

export type PriceState =
  { status: 'loading' | 'offline' | 'storeUnavailable' } | { status: 'ready'; prices: PlanPrices };

export interface PlansData {
  priceState: PriceState;
  retryLoad: () => void;
}

async function loadPrices(billing: Billing): Promise<PriceState> {
  try {
    return { status: 'ready', prices: await billing.getPlans() };
  } catch (error) {
    assertBillingError(error);
    return { status: 'storeUnavailable' };
  }
}

/**
 * Loads the prices and refreshes the entitlement. Repeats both on a network change, and on
 * foreground because Manage leaves the app.
 */
export function usePlansData(): PlansData {
  const { billing, lifecycle, network } = useServices();
  const session = useSession();
  const [priceState, setPriceState] = useState<PriceState>({ status: 'loading' });
  const [reloadCount, requestReload] = useReducer((count) => count + 1, 0);

  useEffect(() => network.subscribe(requestReload), [network]);
  useEffect(
    () => lifecycle.subscribe((isForeground) => isForeground && requestReload()),
    [lifecycle],
  );

  useEffect(() => {
    let isCurrent = true;

    async function loadData(): Promise<PriceState> {
      if (!(await network.isConnected())) return { status: 'offline' };
      refreshEntitlement(session).catch((error) => isCurrent && showErrorToast(error));
      return loadPrices(billing);
    }

    void loadData().then((state) => isCurrent && setPriceState(state));
    return () => {
      isCurrent = false;
    };
  }, [billing, network, session, reloadCount]);

  function retryLoad(): void {
    setPriceState({ status: 'loading' });
    requestReload();
  }

  return { priceState, retryLoad };
}
