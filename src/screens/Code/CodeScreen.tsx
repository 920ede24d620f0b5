import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';

export function CodeScreen(): ReactElement {
  return <Screen />;
}
