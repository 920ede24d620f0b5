import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { reportReasonValues } from '../../api/generated';
import { reportRecipe } from '../../api/recipes';
import { Button } from '../../components/Button';
import { CardRowGroup } from '../../components/CardRow';
import { FieldError } from '../../components/FieldError';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toast/toast';
import type { ReportReason } from '../../domain/types';
import { useRequest } from '../../hooks/useRequest';
import { useSession } from '../../session/contexts';

interface Props {
  recipeId: string;
  onClose: () => void;
}

export function ReportSheet({ recipeId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { client } = useSession();
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const { isPending, errorCode, runAction } = useRequest();

  async function sendReport(reason: ReportReason): Promise<void> {
    await reportRecipe(client, recipeId, { reason });
    showToast({ tone: 'success', message: t('recipe.report.sent') });
    onClose();
  }

  return (
    <Sheet
      title={t('recipe.report.title')}
      onClose={onClose}
      footer={
        <>
          {errorCode && <FieldError message={t(`errors.${errorCode}`)} />}
          <Button
            label={t('recipe.report.send')}
            isDisabled={!selectedReason}
            isLoading={isPending}
            onPress={() => selectedReason && runAction(() => sendReport(selectedReason))}
          />
        </>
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
