import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { useManagePlan } from './useManagePlan';

export function ManagePlanButton(): ReactElement {
  const { t } = useTranslation();
  const managePlan = useManagePlan();
  return (
    <Button
      variant="tinted"
      label={t('plans.actions.managePlan')}
      trailingIcon="open-outline"
      onPress={managePlan}
    />
  );
}
