import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShoppingField } from './ShoppingField';
import { ShoppingList } from './ShoppingList';
import { CollapsingHeader } from '../../components/ingredients/CollapsingHeader';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useRecords } from '../../session/useUserState';

export function ShoppingScreen(): ReactElement {
  const { t } = useTranslation();
  const count = useRecords('shoppingItems').length;
  return (
    <Screen>
      <CollapsingHeader>
        <TabHeader eyebrow={t('shopping.eyebrow', { count })} title={t('shopping.title')} />
      </CollapsingHeader>
      <ShoppingField />
      <ShoppingList />
    </Screen>
  );
}
