import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewIdeasHeader } from './NewIdeasHeader';
import { PlanSelectionView } from './PlanSelectionView';
import { PurchaseSuccessView } from './PurchaseSuccessView';
import { usePurchaseFlow } from './usePurchaseFlow';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';

export function PlansScreen({ navigation, route }: ScreenProps<'Plans'>): ReactElement {
  const { t } = useTranslation();
  const flow = usePurchaseFlow();
  const isOverNewIdeas = route.params?.isOverNewIdeas;

  function closeScreen(): void {
    if (isOverNewIdeas) navigation.popTo('Tabs', { screen: 'Ideas' });
    else navigation.goBack();
  }

  if (flow.purchasedPlan) {
    return (
      <PurchaseSuccessView
        plan={flow.purchasedPlan}
        closeLabel={t(isOverNewIdeas ? 'plans.seeIdeas' : 'plans.success.close')}
        onClose={closeScreen}
      />
    );
  }
  const header = isOverNewIdeas ? (
    <NewIdeasHeader onClose={closeScreen} />
  ) : (
    <ScreenHeader dismissal="close" title={t('plans.title')} />
  );
  return <PlanSelectionView header={header} flow={flow} />;
}
