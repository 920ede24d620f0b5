import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TabParamList } from './routes';
import { TabBarItem } from './TabBarItem';
import { GradientView } from '../components/GradientView';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useUserState } from '../session/useUserState';
import { shadows, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useColors';

const CAMERA_BUTTON_SIZE = 52;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const shoppingItemCount = useUserState(({ records }) => records.shoppingItems.length);

  function renderTab(name: keyof TabParamList, count?: number): ReactElement {
    return (
      <TabBarItem
        name={name}
        count={count}
        isSelected={state.routeNames[state.index] === name}
        onPress={() => navigation.navigate(name)}
      />
    );
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {renderTab('Kitchen')}
      {renderTab('Ideas')}
      <Touchable
        aria-label={t('common.tabs.camera')}
        onPress={() => navigation.navigate('PhotoCapture')}
        style={styles.cameraTab}
      >
        <GradientView gradient="brand" style={styles.cameraButton}>
          <Icon name="camera" size={26} />
        </GradientView>
      </Touchable>
      {renderTab('Shopping', shoppingItemCount)}
      {renderTab('Saved')}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    backgroundColor: colors.card,
    boxShadow: shadows.tabBar,
  },
  cameraTab: { flex: 1, alignItems: 'center' },
  cameraButton: {
    width: CAMERA_BUTTON_SIZE,
    height: CAMERA_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CAMERA_BUTTON_SIZE / 2,
    boxShadow: shadows.glow,
  },
}));
