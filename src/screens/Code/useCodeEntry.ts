import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdown } from './useCountdown';
import type { ApiErrorCode } from '../../api/apiError';
import { showToast } from '../../components/toast/toast';
import { applyCodeInput, CODE_LENGTH } from '../../domain/signInCode';
import { useRequest } from '../../hooks/useRequest';
import { useAuth } from '../../session/contexts';

const RESEND_DELAY_SECONDS = 30;

export interface CodeEntry {
  code: string;
  errorCode: ApiErrorCode | null;
  /** The sent code has expired or is locked, so no entry can succeed. */
  needsNewCode: boolean;
  isVerifying: boolean;
  isResending: boolean;
  resendDelaySeconds: number;
  changeText: (text: string) => void;
  submitCode: () => void;
  resendCode: () => void;
}

export function useCodeEntry(email: string): CodeEntry {
  const { t } = useTranslation();
  const auth = useAuth();
  const verifyRequest = useRequest();
  const resendRequest = useRequest();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');

  function replaceCode(nextCode: string): void {
    setCode(nextCode);
    verifyRequest.clearError();
    resendRequest.clearError();
  }

  function verifyCode(completeCode: string): void {
    resendRequest.clearError();
    void verifyRequest.runAction(() => auth.signIn(email, completeCode));
  }

  function changeText(text: string): void {
    const nextCode = applyCodeInput(code, text);
    // The field stays editable during a request, because disabling it closes the keyboard.
    if (verifyRequest.isPending || nextCode === code) return;
    replaceCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verifyCode(nextCode);
  }

  function resendCode(): void {
    void resendRequest.runAction(async () => {
      await auth.requestCode(email);
      replaceCode('');
      restartCountdown();
      showToast({ tone: 'success', message: t('auth.code.resent') });
    });
  }

  return {
    code,
    errorCode: resendRequest.errorCode ?? verifyRequest.errorCode,
    needsNewCode:
      verifyRequest.errorCode === 'code_expired' || verifyRequest.errorCode === 'too_many_attempts',
    isVerifying: verifyRequest.isPending,
    isResending: resendRequest.isPending,
    resendDelaySeconds: remainingSeconds,
    changeText,
    submitCode: () => verifyCode(code),
    resendCode,
  };
}
