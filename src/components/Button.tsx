import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { GradientView } from './GradientView';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import type { ColorName } from '../theme/colors';
import { radii, shadows, sizes, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useColors';

type Variant = 'primary' | 'secondary' | 'tinted' | 'destructive';

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<Variant | 'disabled', ColorName> = {
  primary: 'onBrand',
  secondary: 'text',
  tinted: 'brandText',
  destructive: 'error',
  disabled: 'textSecondary',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const appearance = isDisabled ? 'disabled' : variant;
  const color = CONTENT_COLORS[appearance];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[appearance], style]}
    >
      {appearance === 'primary' && (
        <GradientView gradient="brand" style={[StyleSheet.absoluteFill, styles.gradient]} />
      )}
      <View style={styles.content}>
        {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
        <AppText
          variant="section"
          color={color}
          isCentered
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
  },
  gradient: { borderRadius: radii.round },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  primary: { boxShadow: shadows.glow },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.brandTint },
  destructive: { backgroundColor: colors.errorTint },
  disabled: { backgroundColor: colors.disabled },
}));
