import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function ShoppingScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader eyebrow="Threepot" title="Shopping" />
    </Screen>
  );
}
