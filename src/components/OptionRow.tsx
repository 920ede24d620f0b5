import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { CheckMark } from './CheckMark';
import { Touchable } from './Touchable';
import { sizes, spacing } from '../theme/metrics';

interface Props {
  role: 'checkbox' | 'radio';
  label: string;
  caption?: string | null;
  isChecked: boolean;
  onPress: () => void;
}

export function OptionRow({ role, label, caption, isChecked, onPress }: Props): ReactElement {
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={() => onPress()} style={styles.row}>
      <CheckMark isChecked={isChecked} />
      <View style={styles.text}>
        <AppText variant="bodyBold">{label}</AppText>
        {caption ? (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
