import type { UserSession } from './userSession';
import { ApiError } from '../api/apiError';

/** Returns whether the sync succeeded. The session's status holds the reason for a failure. */
export async function trySyncRecords(session: UserSession): Promise<boolean> {
  try {
    await session.syncRecords();
    return true;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}
