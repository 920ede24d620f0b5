import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface Props {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  query,
  onChangeQuery,
  onSubmit,
  autoFocus,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      placeholder={label}
      icon="search"
      value={query}
      onChangeText={onChangeQuery}
      onSubmitEditing={onSubmit}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        query !== '' && (
          <IconButton icon="close" label={t('common.clear')} onPress={() => onChangeQuery('')} />
        )
      }
    />
  );
}
