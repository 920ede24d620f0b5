import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';

export function DishPhotoScreen(): ReactElement {
  return <Screen />;
}
