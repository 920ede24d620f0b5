import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import {
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palettes, type ColorScheme } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { SchemeContext, useScheme } from '../theme/useColors';
import { useToastStore } from './toast/toast';

interface Props extends PropsWithChildren {
  /** Stays above the keyboard, the tab bar and the home indicator. */
  footer?: ReactNode;
  /** Overrides the system's scheme. */
  scheme?: ColorScheme;
  /** The scheme of content that extends under the status bar and applies the top inset itself. */
  topEdgeScheme?: ColorScheme;
}

/** The root of every screen: background, safe areas, status bar and keyboard avoidance. */
export function Screen({ footer, scheme, topEdgeScheme, children }: Props): ReactElement {
  const systemScheme = useScheme();
  const screenScheme = scheme ?? systemScheme;
  const { background } = palettes[screenScheme];
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const bottomBarHeight = tabBarHeight ?? insets.bottom;

  useEffect(() => {
    if (isFocused) useToastStore.setState({ footerHeight, bottomBarHeight });
  }, [isFocused, footerHeight, bottomBarHeight]);

  const paddingTop = topEdgeScheme ? 0 : insets.top;
  const paddingBottom = tabBarHeight === undefined ? insets.bottom : 0;
  return (
    <SchemeContext value={screenScheme}>
      {isFocused && (
        <StatusBar style={(topEdgeScheme ?? screenScheme) === 'dark' ? 'light' : 'dark'} />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset.
        keyboardVerticalOffset={-paddingBottom}
        style={[styles.fill, { backgroundColor: background }]}
      >
        <View style={[styles.fill, { paddingTop, paddingBottom }]}>
          <View style={styles.fill}>{children}</View>
          {footer ? (
            <View
              onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
              style={styles.footer}
            >
              <LinearGradient colors={[`${background}00`, background]} style={styles.footerFade} />
              {footer}
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Shows that the content continues under the footer.
  footerFade: {
    position: 'absolute',
    top: -spacing.md,
    left: 0,
    right: 0,
    height: spacing.md,
    pointerEvents: 'none',
  },
  footer: {
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
