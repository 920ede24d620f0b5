import { LONG_TIMEOUT_MS, type ApiClient } from './client';
import type { DetectedItem, Language } from './generated';
import type { UploadPart } from '../services/photos';
import { detectionResponseSchema } from './schemas/detection';

export async function detectIngredients(
  client: ApiClient,
  { photo, language }: { photo: UploadPart; language: Language },
  signal: AbortSignal,
): Promise<DetectedItem[]> {
  const data = new FormData();
  // The DOM declaration of FormData lacks React Native's `uri` parts.
  data.append('photo', photo as Blob);
  data.append('language', language);
  const { items } = await client.requestJson(
    { method: 'POST', url: '/pantry/detect', data, signal, timeout: LONG_TIMEOUT_MS },
    detectionResponseSchema,
  );
  return items;
}
