import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from './ReportSheet';
import { TextButton } from '../../components/TextButton';

export function ReportButton({ recipeId }: { recipeId: string }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <TextButton
        icon="flag-outline"
        color="textSecondary"
        label={t('recipe.report.button')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ReportSheet recipeId={recipeId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
