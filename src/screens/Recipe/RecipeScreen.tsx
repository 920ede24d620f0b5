import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';

export function RecipeScreen(): ReactElement {
  return <Screen />;
}
