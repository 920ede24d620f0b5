import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { parseEmailAddress } from '../../domain/emailAddress';
import { useRequest } from '../../hooks/useRequest';
import { useAuth } from '../../session/contexts';

export function EmailForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const auth = useAuth();
  const request = useRequest();
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const email = parseEmailAddress(text);

  function changeText(nextText: string): void {
    setText(nextText);
    setHasSubmitted(false);
    request.clearError();
  }

  function sendCode(): void {
    setHasSubmitted(true);
    if (!email) return;
    void request.runAction(async () => {
      await auth.requestCode(email);
      navigation.navigate('Code', { email });
    });
  }

  function getErrorMessage(): string | null {
    if (!hasSubmitted) return null;
    if (text.trim() === '') return t('auth.welcome.emailRequired');
    // The address is the request's only field.
    if (!email || request.errorCode === 'invalid_request') return t('auth.welcome.emailInvalid');
    return request.errorCode && t(`errors.${request.errorCode}`);
  }

  return (
    <>
      <TextField
        label={t('auth.welcome.emailLabel')}
        placeholder={t('auth.welcome.emailLabel')}
        icon="mail-outline"
        value={text}
        error={getErrorMessage()}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={sendCode}
      />
      <Button label={t('auth.welcome.sendCode')} isLoading={request.isPending} onPress={sendCode} />
    </>
  );
}
