import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { sceneIllustrations } from '../../theme/illustrations';

export function NoSavedRecipes(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={sceneIllustrations.book}
        accents={[sceneIllustrations.tomato, sceneIllustrations.cheese]}
        title={t('saved.recipes.emptyTitle')}
        message={t('saved.recipes.emptyMessage')}
      >
        <Button
          icon="sparkles"
          label={t('saved.recipes.seeIdeas')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Ideas' })}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
