import { LONG_TIMEOUT_MS, type ApiClient } from './client';
import type { GenerationRequest, GenerationResponse } from './generated';
import { generationResponseSchema } from './schemas/generation';

export function requestGeneration(
  client: ApiClient,
  data: GenerationRequest,
  signal: AbortSignal,
): Promise<GenerationResponse> {
  return client.requestJson(
    { method: 'POST', url: '/generations', data, signal, timeout: LONG_TIMEOUT_MS },
    generationResponseSchema,
  );
}
