import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SavedRecipeGrid } from './SavedRecipeGrid';
import { SavedTabs, type SavedTab } from './SavedTabs';
import { SkippedDishList } from './SkippedDishList';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<SavedTab>('recipes');
  return (
    <Screen>
      <TabHeader eyebrow={t('saved.eyebrow')} title={t('saved.title')} />
      <SavedTabs selectedTab={selectedTab} onSelect={setSelectedTab} />
      {selectedTab === 'recipes' ? <SavedRecipeGrid /> : <SkippedDishList />}
    </Screen>
  );
}
