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
  return <ActivityIndicator size={size} color={colors[color]} aria-label={t('common.loading')} />;
}
