import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { clamp } from 'react-native-reanimated';

import type { SearchOption } from '../../domain/optionSearch';
import { sizes, spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { createThemedStyles, useColors } from '../../theme/useColors';
import { Card } from '../Card';

const FULL_WHEEL_HEIGHT = 216;
/** The status bar, and the sheet's header, search field and button. */
const RESERVED_HEIGHT = 260;

interface Props<Value> {
  label: string;
  options: SearchOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A wheel on iOS and a dropdown on Android. */
export function OptionPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const availableHeight = useWindowDimensions().height - keyboardHeight - RESERVED_HEIGHT;
  // The selection is the wheel's middle row, which must stay above the keyboard.
  const wheelHeight = clamp(availableHeight, sizes.control, FULL_WHEEL_HEIGHT);
  return (
    <Card>
      <Picker
        // The library does not forward `aria-label`.
        accessibilityLabel={label}
        mode="dropdown"
        selectedValue={value}
        onValueChange={(selectedValue) => onChange(selectedValue)}
        dropdownIconColor={colors.text}
        style={styles.dropdown}
        itemStyle={[styles.wheel, { height: wheelHeight }]}
      >
        {options.map((option) => (
          <Picker.Item
            key={option.value}
            value={option.value}
            label={option.label}
            color={colors.text}
            style={styles.dropdownItem}
          />
        ))}
      </Picker>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dropdown: {
    ...typography.label,
    minHeight: sizes.control,
    marginHorizontal: spacing.md,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: colors.card,
  },
  // Android's popup takes its background from the native theme, not from the app's palette.
  dropdownItem: { backgroundColor: colors.card },
  wheel: { fontSize: typography.section.fontSize },
}));
