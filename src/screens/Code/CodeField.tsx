import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CODE_LENGTH } from '../../domain/signInCode';
import { spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { createThemedStyles } from '../../theme/useColors';

interface Props {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** One invisible input covers the boxes, so autofill, paste and screen readers see one field. */
export function CodeField({ code, isInvalid, onChangeText }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <AppText variant="subtitle" style={styles.digit}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      {/* No `maxLength`, which would cut off a pasted sentence before its code. */}
      <TextInput
        aria-label={t('auth.code.label')}
        value={code}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { marginTop: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  activeBox: { borderColor: colors.success, boxShadow: `0 0 0 1px ${colors.success}` },
  invalidBox: { borderColor: colors.error },
  digit: { fontFamily: typography.label.fontFamily },
  input: {
    position: 'absolute',
    inset: 0,
    // iOS sends no touches to a view with an opacity of 0.01 or less.
    opacity: 0.02,
    // Any tap then lands after the text, so the caret stays at its end.
    fontSize: 1,
    color: colors.card,
  },
}));
