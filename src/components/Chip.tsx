import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { sizes, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useColors';

interface Props extends Pick<AccessibilityProps, 'role' | 'aria-label'> {
  label: string;
  onPress: () => void;
  /** For the checkbox and radio roles. */
  isChecked?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Chip({
  label,
  onPress,
  isChecked,
  leading,
  trailing,
  ...accessibilityProps
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.chip, isChecked && styles.checked]}
      {...accessibilityProps}
    >
      {isChecked ? <Icon name="checkmark" size={16} color="brandText" /> : leading}
      <AppText
        variant="captionBold"
        color={isChecked ? 'brandText' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailing}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.success, backgroundColor: colors.brandTint },
  label: { flexShrink: 1 },
}));
