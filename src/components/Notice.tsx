import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { useColors } from '../theme/useColors';

const TONES = {
  info: { background: 'brandTint', foreground: 'brandText' },
  warning: { background: 'warningTint', foreground: 'warning' },
  error: { background: 'errorTint', foreground: 'error' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface Props {
  message: string;
  icon: IconName;
  tone?: keyof typeof TONES;
}

export function Notice({ message, icon, tone = 'info' }: Props): ReactElement {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={22} color={foreground} />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: 16,
  },
  message: { flex: 1 },
});
