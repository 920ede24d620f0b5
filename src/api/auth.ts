import { LONG_TIMEOUT_MS, type ApiClient } from './client';
import type { Credentials, VerifyRequest } from './generated';
import { credentialsSchema } from './schemas/credentials';

export async function requestCode(client: ApiClient, email: string): Promise<void> {
  await client.sendRequest({
    method: 'POST',
    url: '/auth/code',
    data: { email },
    timeout: LONG_TIMEOUT_MS,
  });
}

export function verifyCode(client: ApiClient, data: VerifyRequest): Promise<Credentials> {
  return client.requestJson({ method: 'POST', url: '/auth/verify', data }, credentialsSchema);
}

export async function revokeSession(client: ApiClient): Promise<void> {
  await client.sendRequest({ method: 'DELETE', url: '/auth/session' });
}
