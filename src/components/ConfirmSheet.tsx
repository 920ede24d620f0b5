import type { PropsWithChildren, ReactElement } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Props extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isConfirming?: boolean;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isConfirming,
  children,
}: Props): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            key={confirmLabel}
            variant="destructive"
            label={confirmLabel}
            isLoading={isConfirming}
            onPress={onConfirm}
          />
          <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Sheet>
  );
}
