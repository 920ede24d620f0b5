import { LONG_TIMEOUT_MS, type ApiClient } from './client';
import type { Entitlement, PurchaseRequest } from './generated';
import { entitlementSchema } from './schemas/entitlement';

export function verifyPurchase(client: ApiClient, data: PurchaseRequest): Promise<Entitlement> {
  return client.requestJson(
    { method: 'POST', url: '/purchases', data, timeout: LONG_TIMEOUT_MS },
    entitlementSchema,
  );
}
