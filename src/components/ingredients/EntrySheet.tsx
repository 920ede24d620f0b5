import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IngredientEntry } from '../../domain/ingredientEntry';
import { Card } from '../Card';
import { OptionRow } from '../OptionRow';
import { EntryFormSheet, type EntrySheetProps } from './EntryFormSheet';

/** Edits an ingredient's name, quantity and leftover flag. `onSave` receives only those fields. */
export function EntrySheet({
  entry: { name, quantityText, isLeftover },
  ...sheetProps
}: EntrySheetProps<IngredientEntry>): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryFormSheet
      {...sheetProps}
      entry={{ name, quantityText, isLeftover }}
      renderOptions={(draft, setDraft) => (
        <Card>
          <OptionRow
            role="checkbox"
            label={t('kitchen.leftover')}
            caption={t('kitchen.sheet.leftoverCaption')}
            isChecked={draft.isLeftover}
            onPress={() => setDraft({ ...draft, isLeftover: !draft.isLeftover })}
          />
        </Card>
      )}
    />
  );
}
