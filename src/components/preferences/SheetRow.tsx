import { useState, type ReactElement } from 'react';

import { PreferenceRow, type PreferenceRowProps } from './PreferenceRow';

interface Props extends Omit<PreferenceRowProps, 'role' | 'onPress'> {
  renderSheet: (closeSheet: () => void) => ReactElement;
}

/** A row that opens a sheet. */
export function SheetRow({ renderSheet, ...rowProps }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PreferenceRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
