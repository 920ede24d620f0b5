import { useEffect, useRef, type ReactElement } from 'react';
import FlashMessage from 'react-native-flash-message';

import { useToastStore } from './toast';
import { ToastCard } from './ToastCard';

interface Props {
  position: { top: number } | { bottom: number };
}

export function ToastHost({ position }: Props): ReactElement {
  const flashMessage = useRef<FlashMessage>(null);
  const message = useToastStore((state) => state.toast?.message);

  useEffect(() => {
    if (message) flashMessage.current?.showMessage({ message });
    else flashMessage.current?.hideMessage();
  }, [message]);

  return (
    <FlashMessage
      ref={flashMessage}
      canRegisterAsDefault={false}
      // The timer is in `showToast`, so that a toast outlives the sheet that showed it.
      autoHide={false}
      // The library drops a message that arrives during its hide animation.
      animated={false}
      position={position}
      MessageComponent={ToastCard}
    />
  );
}
