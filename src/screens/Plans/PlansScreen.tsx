import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';

export function PlansScreen(): ReactElement {
  return <Screen />;
}
