import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { API_URL } from './addresses';
import type { Credentials } from '../../src/domain/types';

/** See server/dev/README.md. */
export type TestLogin =
  | 'new'
  | 'stocked'
  | 'stale'
  | 'subscriber'
  | 'exhausted'
  | 'subscriber-exhausted'
  | 'failing'
  | 'slow';

export const TEST_LOGIN_CODE = '123456';

/** The tag gives each test an account of its own. */
export function createTestEmail(login: TestLogin) {
  return `${login}+${randomUUID().slice(0, 8)}@example.com`;
}

export async function requestCredentials(email: string): Promise<Credentials> {
  await axios.post(`${API_URL}/auth/code`, { email });
  return (await axios.post(`${API_URL}/auth/verify`, { email, code: TEST_LOGIN_CODE })).data;
}
