import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/useColors';

interface Props {
  size?: 'small' | 'large';
  color?: ColorName;
}

export function Spinner({ size = 'small', color = 'success' }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  // `ActivityIndicator` does not convert `aria-label` to the native prop.
  return (
    <ActivityIndicator size={size} color={colors[color]} accessibilityLabel={t('common.loading')} />
  );
}
