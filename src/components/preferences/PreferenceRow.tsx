import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { IconTile } from './IconTile';

export interface PreferenceRowProps {
  icon: IconName;
  label: string;
  value?: string;
  /** A link leaves the app. */
  role?: 'button' | 'link';
  isDestructive?: boolean;
  onPress: () => void;
}

export function PreferenceRow({
  icon,
  label,
  value,
  role = 'button',
  isDestructive = false,
  onPress,
}: PreferenceRowProps): ReactElement {
  const color = isDestructive ? 'error' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={value ? `${label}, ${value}` : label}
      onPress={() => onPress()}
      style={styles.row}
    >
      <IconTile icon={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="bodyBold" color={color}>
          {label}
        </AppText>
        {value ? <AppText color="textSecondary">{value}</AppText> : null}
      </View>
      <Icon
        name={role === 'link' ? 'open-outline' : 'chevron-forward'}
        size={16}
        color="textSecondary"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10, paddingLeft: 14 },
  // A value that does not fit beside the label moves below it.
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 6,
  },
});
