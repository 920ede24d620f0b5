import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useHasOpenSheet } from '../openSheets';
import { useToastStore } from './toast';
import { ToastHost } from './ToastHost';

/** Shows toasts above the focused screen's footer. A sheet covers it, and so has its own host. */
export function ScreenToastHost(): ReactElement | null {
  const { footerHeight, bottomBarHeight } = useToastStore();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const hasOpenSheet = useHasOpenSheet();
  const bottom = footerHeight + Math.max(bottomBarHeight, keyboardHeight);
  return hasOpenSheet ? null : <ToastHost position={{ bottom }} />;
}
