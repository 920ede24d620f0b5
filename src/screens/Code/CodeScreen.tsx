import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { CodeActions } from './CodeActions';
import { CodeField } from './CodeField';
import { useCodeEntry } from './useCodeEntry';
import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import type { ScreenProps } from '../../navigation/routes';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactHeight();
  const { email } = route.params;
  const entry = useCodeEntry(email);
  const title = t('auth.code.title');
  return (
    <Screen>
      {/* On a short screen the title moves up, to keep the field's error above the keyboard. */}
      <ScreenHeader dismissal="back" title={isCompact ? title : undefined} />
      <ScreenScrollView>
        {!isCompact && (
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        )}
        <AppText color="textSecondary">
          <Trans
            i18nKey="auth.code.message"
            values={{ email }}
            components={{ bold: <AppText variant="bodyBold" /> }}
          />
        </AppText>
        <CodeField
          code={entry.code}
          isInvalid={entry.needsNewCode || entry.errorCode === 'invalid_code'}
          onChangeText={entry.changeText}
        />
        {entry.errorCode && <FieldError message={t(`errors.${entry.errorCode}`)} />}
        <CodeActions entry={entry} />
      </ScreenScrollView>
    </Screen>
  );
}
