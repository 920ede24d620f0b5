import { trySyncRecords } from './trySyncRecords';
import type { UserSession } from './userSession';
import { getApiErrorCode } from '../api/apiError';
import type { GenerationRequest } from '../api/generated';
import { requestGeneration } from '../api/generations';
import { MAX_ITEM_COUNT, sortPantryItems } from '../domain/pantry';
import { applyServerData } from '../store/serverData';
import type { UserStore } from '../store/userStore';

function buildRequest(store: UserStore): GenerationRequest {
  const { records, pendingGenerationId } = store.getState();
  const [profile] = records.profiles;
  if (!profile) throw new Error('generateIdeas requires a completed Setup');
  return {
    id: pendingGenerationId ?? store.getEditContext().createId(),
    // Items that a sync rejected stay on the phone, so the pantry can exceed MAX_ITEM_COUNT.
    pantry: sortPantryItems(records.pantryItems)
      .slice(0, MAX_ITEM_COUNT)
      .map(({ name, quantityText, isLeftover }) => ({ name, quantityText, isLeftover })),
    country: profile.country,
    currency: profile.currency,
    language: profile.language,
  };
}

/** False once the recipes have arrived, in a response or through sync. */
function isGenerationPending(store: UserStore): boolean {
  return store.getState().pendingGenerationId !== null;
}

async function fetchRecipes(session: UserSession, request: GenerationRequest): Promise<void> {
  const { client, store } = session;
  const abortController = new AbortController();
  const unsubscribe = store.subscribe(() => {
    if (!isGenerationPending(store)) abortController.abort();
  });
  try {
    const response = await requestGeneration(client, request, abortController.signal);
    store.setState((state) =>
      applyServerData(state, { entitlement: response.entitlement, generations: [response] }),
    );
  } catch (error) {
    // The server may have finished a generation whose response was lost.
    if (isGenerationPending(store)) await trySyncRecords(session);
    if (isGenerationPending(store)) throw error;
  } finally {
    unsubscribe();
  }
}

/**
 * Makes three new recipes the latest ideas, or rejects with an `ApiError`. A call made while
 * another is running does nothing.
 */
export async function generateIdeas(session: UserSession): Promise<void> {
  const { persistence, status, store } = session;
  if (status.getState().isGenerating) return;

  const request = buildRequest(store);
  store.setState({ pendingGenerationId: request.id });
  status.setState({ isGenerating: true, generationErrorCode: null });
  try {
    await persistence.flush();
    // The server reads skipped dishes, cook events and the diet from the synced records.
    await session.syncRecords();
    if (isGenerationPending(store)) await fetchRecipes(session, request);
  } catch (error) {
    status.setState({ generationErrorCode: getApiErrorCode(error) });
    throw error;
  } finally {
    status.setState({ isGenerating: false });
  }
}
