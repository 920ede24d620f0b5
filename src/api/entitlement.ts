import { LONG_TIMEOUT_MS, type ApiClient } from './client';
import type { Entitlement } from './generated';
import { entitlementSchema } from './schemas/entitlement';

export function fetchEntitlement(client: ApiClient): Promise<Entitlement> {
  return client.requestJson(
    { method: 'GET', url: '/entitlement', timeout: LONG_TIMEOUT_MS },
    entitlementSchema,
  );
}
