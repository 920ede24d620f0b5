import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { TextButton } from '../../components/TextButton';
import { sceneIllustrations } from '../../theme/illustrations';

export function EmptyShoppingList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={sceneIllustrations.cart}
      accents={[sceneIllustrations.carrot, sceneIllustrations.tomato]}
      title={t('shopping.emptyTitle')}
      message={t('shopping.emptyMessage')}
    >
      <TextButton
        icon="sparkles"
        label={t('shopping.seeIdeas')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Ideas' })}
      />
    </EmptyState>
  );
}
