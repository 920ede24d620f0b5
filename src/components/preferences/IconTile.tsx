import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { Icon, type IconName } from '../Icon';

export function IconTile({ icon, color }: { icon: IconName; color?: ColorName }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.muted,
  },
}));
