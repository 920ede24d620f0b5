import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

interface Props {
  icon: IconName;
  text: string;
  style?: StyleProp<ViewStyle>;
}

/** A recipe's duration, cost or serving count. */
export function RecipeFact({ icon, text, style }: Props): ReactElement {
  return (
    <View style={[styles.fact, style]}>
      <Icon name={icon} size={16} />
      <AppText variant="captionBold" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1 },
});
