import { useEffect, useId, useRef, type ReactElement } from 'react';
import FlashMessage from 'react-native-flash-message';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastStore } from './toast';
import { ToastCard } from './ToastCard';

/** The app has one host, and each sheet has its own, because a native modal covers the app. */
export function ToastHost({ edge }: { edge: 'top' | 'bottom' }): ReactElement {
  const hostId = useId();
  const flashMessage = useRef<FlashMessage>(null);
  const { toast, hostIds, footerHeight, bottomBarHeight } = useToastStore();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { top } = useSafeAreaInsets();
  const message = hostIds.at(-1) === hostId ? toast?.message : undefined;

  useEffect(() => {
    useToastStore.setState((state) => ({ hostIds: [...state.hostIds, hostId] }));
    return () =>
      useToastStore.setState((state) => ({ hostIds: state.hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  useEffect(() => {
    if (message) flashMessage.current?.showMessage({ message });
    else flashMessage.current?.hideMessage();
  }, [message]);

  const bottom = footerHeight + Math.max(bottomBarHeight, keyboardHeight);
  return (
    <FlashMessage
      ref={flashMessage}
      canRegisterAsDefault={false}
      // The timer is in `showToast`, so that a toast outlives the sheet that showed it.
      autoHide={false}
      // The library drops a message that arrives during its hide animation.
      animated={false}
      position={edge === 'top' ? { top } : { bottom }}
      MessageComponent={ToastCard}
    />
  );
}
