import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { durationsMs } from '../../theme/metrics';

/** Ignores the second tap of a double tap, which can land on a new confirm button. */
export function GuardedConfirmSheet(props: ComponentProps<typeof ConfirmSheet>): ReactElement {
  const { confirmLabel, onConfirm } = props;
  const [enabledLabel, setEnabledLabel] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setEnabledLabel(confirmLabel), durationsMs.doubleTap);
    return () => clearTimeout(timer);
  }, [confirmLabel]);

  function handleConfirm(): void {
    if (enabledLabel === confirmLabel) onConfirm();
  }

  return <ConfirmSheet {...props} onConfirm={handleConfirm} />;
}
