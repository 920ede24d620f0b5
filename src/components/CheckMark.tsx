import type { ReactElement } from 'react';

import { Icon } from './Icon';

/** The mark of a checkbox or radio button. The pressable parent carries the role and state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return isChecked ? (
    <Icon name="checkmark-circle" size={26} color="success" />
  ) : (
    <Icon name="ellipse-outline" size={26} color="textSecondary" />
  );
}
