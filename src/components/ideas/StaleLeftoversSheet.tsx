import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getStaleLeftovers } from '../../domain/pantry';
import { useSession } from '../../session/contexts';
import { useRecords } from '../../session/useUserState';
import { confirmLeftoversFresh, deletePantryItems } from '../../store/pantry';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CardRowGroup } from '../CardRow';
import { Sheet } from '../Sheet';
import { StaleLeftoverRow, type LeftoverChoice } from './StaleLeftoverRow';

interface Props {
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks whether to keep or remove each old leftover. For food safety, neither is preselected. */
export function StaleLeftoversSheet({ onConfirm, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const leftovers = getStaleLeftovers(useRecords('pantryItems'), store.getEditContext().now);
  const [choicesById, setChoicesById] = useState<Record<string, LeftoverChoice>>({});

  function getIdsWithChoice(choice: LeftoverChoice): string[] {
    return leftovers.map(({ id }) => id).filter((id) => choicesById[id] === choice);
  }

  function handleConfirm(): void {
    confirmLeftoversFresh(store, getIdsWithChoice('keep'));
    deletePantryItems(store, getIdsWithChoice('remove'));
    onConfirm();
  }

  return (
    <Sheet
      title={t('ideas.leftovers.title')}
      onClose={onCancel}
      footer={
        <Button
          label={t('ideas.leftovers.confirm')}
          isDisabled={leftovers.some(({ id }) => !choicesById[id])}
          onPress={handleConfirm}
        />
      }
    >
      <AppText color="textSecondary">
        {t('ideas.leftovers.message', { count: leftovers.length })}
      </AppText>
      <CardRowGroup>
        {leftovers.map((item) => (
          <StaleLeftoverRow
            key={item.id}
            item={item}
            selectedChoice={choicesById[item.id]}
            onSelect={(choice) => setChoicesById({ ...choicesById, [item.id]: choice })}
          />
        ))}
      </CardRowGroup>
    </Sheet>
  );
}
