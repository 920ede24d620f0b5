import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { reportReasonValues } from '../../api/generated';
import { reportRecipe } from '../../api/recipes';
import { Button } from '../../components/Button';
import { CardRowGroup } from '../../components/CardRow';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { showErrorToast } from '../../components/toast/showErrorToast';
import { showToast } from '../../components/toast/toast';
import type { ReportReason } from '../../domain/types';
import { useSession } from '../../session/contexts';

interface Props {
  recipeId: string;
  onClose: () => void;
}

export function ReportSheet({ recipeId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { client } = useSession();
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const [isSending, setIsSending] = useState(false);

  async function sendReport(reason: ReportReason): Promise<void> {
    setIsSending(true);
    try {
      await reportRecipe(client, recipeId, { reason });
      showToast({ tone: 'success', message: t('recipe.report.sent') });
      onClose();
    } catch (error) {
      showErrorToast(error);
      setIsSending(false);
    }
  }

  return (
    <Sheet
      title={t('recipe.report.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('recipe.report.send')}
          isDisabled={!selectedReason}
          isLoading={isSending}
          onPress={() => selectedReason && sendReport(selectedReason)}
        />
      }
    >
      <CardRowGroup>
        {reportReasonValues.map((reason) => (
          <OptionRow
            key={reason}
            role="radio"
            label={t(`recipe.report.reasons.${reason}`)}
            isChecked={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </CardRowGroup>
    </Sheet>
  );
}
