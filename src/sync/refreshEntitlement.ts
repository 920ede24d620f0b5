import type { UserSession } from './userSession';
import { fetchEntitlement } from '../api/entitlement';
import type { Entitlement } from '../domain/types';
import { applyServerData } from '../store/serverData';

/** Unlike a sync, this makes the server ask the store. Rejects with an `ApiError`. */
export async function refreshEntitlement({ client, store }: UserSession): Promise<Entitlement> {
  const entitlement = await fetchEntitlement(client);
  store.setState((state) => applyServerData(state, { entitlement }));
  return entitlement;
}
