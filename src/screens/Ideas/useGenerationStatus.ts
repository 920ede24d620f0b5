import type { ApiErrorCode } from '../../api/apiError';
import { useSessionStatus, useUserState } from '../../session/useUserState';

interface GenerationStatus {
  isWaiting: boolean;
  errorCode: ApiErrorCode | null;
}

/** A wait or a failure ends when the recipes arrive, which a later sync can also cause. */
export function useGenerationStatus(): GenerationStatus {
  const isPending = useUserState((state) => state.pendingGenerationId !== null);
  const isGenerating = useSessionStatus((status) => status.isGenerating);
  const errorCode = useSessionStatus((status) => status.generationErrorCode);
  return {
    isWaiting: isPending && isGenerating,
    // Plans explains an exhausted quota, and a purchase there would make the message false.
    errorCode: isPending && errorCode !== 'quota_exhausted' ? errorCode : null,
  };
}
