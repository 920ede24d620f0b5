import type { Services } from '../services/services';
import type { UserSession } from './userSession';

export function startPurchaseRecovery(_session: UserSession, _services: Services): () => void {
  return () => {};
}
