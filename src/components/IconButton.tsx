import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import type { ColorName } from '../theme/colors';
import { radii, sizes } from '../theme/metrics';
import { useColors } from '../theme/useColors';

const VARIANTS = {
  card: { background: 'card', foreground: 'text' },
  tinted: { background: 'brandTint', foreground: 'brandText' },
  primary: { background: 'brand', foreground: 'onBrand' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

const DISABLED_COLORS = { background: 'muted', foreground: 'textSecondary' } as const;

interface Props {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  size = sizes.touchTarget,
  isDisabled = false,
}: Props): ReactElement {
  const colors = useColors();
  const { background, foreground } = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={22} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
