import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';

export function CookingScreen(): ReactElement {
  return <Screen />;
}
