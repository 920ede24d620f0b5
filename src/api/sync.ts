import type { ApiClient } from './client';
import type { SyncRequest, SyncResponse } from './generated';
import { syncResponseSchema } from './schemas/sync';

export function exchangeChanges(client: ApiClient, data: SyncRequest): Promise<SyncResponse> {
  return client.requestJson({ method: 'PUT', url: '/sync', data }, syncResponseSchema);
}
