import { credentialsSchema } from '../api/schemas/credentials';
import type { Credentials } from '../domain/types';
import type { SecureStorage } from '../services/storage';
import { parseStoredJson } from '../store/storedState';

export const CREDENTIALS_KEY = 'threepot.credentials.v1';

export async function readCredentials(secureStorage: SecureStorage): Promise<Credentials | null> {
  const json = await secureStorage.getItem(CREDENTIALS_KEY);
  return json ? parseStoredJson(json, credentialsSchema) : null;
}

export function writeCredentials(
  secureStorage: SecureStorage,
  credentials: Credentials,
): Promise<void> {
  return secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(CREDENTIALS_KEY);
}
