import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';

export function PhotoCaptureScreen(): ReactElement {
  return <Screen />;
}
