import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function KitchenScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader eyebrow="Threepot" title="Kitchen" />
    </Screen>
  );
}
