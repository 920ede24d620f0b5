import { screen } from '@testing-library/react-native';

import type { Entitlement } from '../../../src/domain/types';
import { createPantryItem } from '../../factories';
import { addPurchaseVerifier } from '../../fakes/purchaseVerifier';
import { createSignedInServices, pressButton, renderApp } from '../../renderApp';
import type { TestServices } from '../../testServices';

/** By default, a free account with no generation left. */
export async function createPlansServices(
  entitlement: Partial<Entitlement> = { remainingCount: 0 },
) {
  const services = await createSignedInServices({
    entitlement,
    pantryItems: [createPantryItem('rice')],
  });
  addPurchaseVerifier(services.server);
  return services;
}

export async function renderAndOpenPlans(services: TestServices) {
  await renderApp(services);
  await pressButton('Plans');
  return services;
}

export async function renderPlans(entitlement?: Partial<Entitlement>) {
  return renderAndOpenPlans(await createPlansServices(entitlement));
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}
