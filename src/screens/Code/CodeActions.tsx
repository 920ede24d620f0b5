import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CodeEntry } from './useCodeEntry';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { CODE_LENGTH } from '../../domain/signInCode';
import { spacing } from '../../theme/metrics';

export function CodeActions({ entry }: { entry: CodeEntry }): ReactElement {
  const { t } = useTranslation();
  const { isResending, resendDelaySeconds, resendCode } = entry;

  if (entry.needsNewCode) {
    return <Button label={t('auth.code.resend')} isLoading={isResending} onPress={resendCode} />;
  }
  return (
    <>
      <Button
        label={t('auth.code.signIn')}
        isDisabled={entry.code.length < CODE_LENGTH}
        isLoading={entry.isVerifying}
        onPress={entry.submitCode}
      />
      {resendDelaySeconds > 0 ? (
        <AppText color="textSecondary" isCentered style={styles.countdown}>
          {t('auth.code.resendCountdown', { seconds: String(resendDelaySeconds).padStart(2, '0') })}
        </AppText>
      ) : (
        <TextButton
          label={t(isResending ? 'auth.code.resending' : 'auth.code.resend')}
          isDisabled={isResending}
          onPress={resendCode}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] },
});
