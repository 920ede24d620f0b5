import { applySyncResponse } from './applySyncResponse';
import type { UserSession } from './userSession';
import { getApiErrorCode } from '../api/apiError';
import { exchangeChanges } from '../api/sync';
import { mergeDuplicatePantryItems } from '../domain/pantry';
import type { UserStore } from '../store/userStore';

/** Returns whether the server has another page. */
async function syncPage(
  { client, store }: UserSession,
  getDeviceTimeMs: () => number,
): Promise<boolean> {
  const { revision, syncQueue } = store.getState();
  const response = await exchangeChanges(client, { sinceRevision: revision, changes: syncQueue });
  store.setState((state) =>
    applySyncResponse(state, { sentChanges: syncQueue, response, deviceTimeMs: getDeviceTimeMs() }),
  );
  return response.hasMore;
}

/** Two phones can add the same ingredient before either has synced. Returns whether any merged. */
function mergePulledDuplicates(store: UserStore): boolean {
  const { language } = store.getEditContext();
  const edit = mergeDuplicatePantryItems(store.getState().records.pantryItems, language);
  if (!edit.deletedIds?.length) return false;
  store.editRecords({ pantryItems: edit });
  return true;
}

export async function syncRecords(
  session: UserSession,
  getDeviceTimeMs: () => number,
): Promise<void> {
  try {
    let hasMore = true;
    while (hasMore) {
      // A merge is uploaded at once, before another phone merges the same items differently.
      hasMore = (await syncPage(session, getDeviceTimeMs)) || mergePulledDuplicates(session.store);
    }
  } catch (error) {
    session.status.setState({ syncErrorCode: getApiErrorCode(error) });
    throw error;
  }
  session.status.setState({ syncErrorCode: null });
}
