import { TEST_CREDENTIALS } from './factories';
import { createTestServices, type AccountData, type TestServices } from './testServices';
import type { PantryItem } from '../src/domain/types';
import { openUserSession, type UserSession } from '../src/sync/userSession';

export function openTestSession(services: TestServices, credentials = TEST_CREDENTIALS) {
  return openUserSession(services, credentials, () => {});
}

/** A session after its first sync, with no screens and no automatic syncing. */
export async function createSyncedSession(accountData?: AccountData) {
  const services = createTestServices(accountData);
  const session = await openTestSession(services);
  await session.syncRecords();
  return { services, server: services.server, session };
}

export async function reopenSession(session: UserSession, services: TestServices) {
  await session.persistence.stop();
  return openTestSession(services);
}

export function putPantryItem({ store }: UserSession, item: PantryItem) {
  return store.editRecords({ pantryItems: { upserts: [item] } });
}

export function getPantryNames({ store }: UserSession) {
  return store.getState().records.pantryItems.map((item) => item.name);
}
