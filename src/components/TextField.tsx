import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { sizes, spacing } from '../theme/metrics';
import { getMaxFontScale, typography } from '../theme/typography';
import { createThemedStyles, useColors } from '../theme/useColors';

interface Props extends TextInputProps {
  /** Always read by screen readers, and shown above the field with `isLabelVisible`. */
  label: string;
  isLabelVisible?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelVisible = false,
  icon,
  trailing,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.container}>
      {isLabelVisible && (
        <AppText aria-hidden variant="captionBold" color="textSecondary">
          {label}
        </AppText>
      )}
      <View style={[styles.field, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={getMaxFontScale('input')}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.success}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 6 },
  field: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: 5,
    borderRadius: sizes.control / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.success },
  invalid: { borderColor: colors.error },
  // No lineHeight: iOS misplaces single-line input text that has one.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.lg,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
