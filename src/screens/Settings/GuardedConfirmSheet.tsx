import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Ignores the second tap of a double tap, which can land on a new confirm button. */
export function GuardedConfirmSheet(props: ComponentProps<typeof ConfirmSheet>): ReactElement {
  const { confirmLabel, onConfirm } = props;
  const [enabledLabel, setEnabledLabel] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setEnabledLabel(confirmLabel), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [confirmLabel]);

  function handleConfirm(): void {
    if (enabledLabel === confirmLabel) onConfirm();
  }

  return <ConfirmSheet {...props} onConfirm={handleConfirm} />;
}
