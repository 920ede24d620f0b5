import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCompletions } from '../../domain/entryCompletion';
import { parseIngredientEntries } from '../../domain/ingredientEntry';
import { capitalizeName } from '../../domain/text';
import { useProfile, useUserState } from '../../session/useUserState';
import { Chip } from '../Chip';
import { ChipRow } from './ChipRow';
import { EntryPreview, type EntryPreviewProps } from './EntryPreview';
import { IngredientPicture } from './IngredientPicture';

interface Props extends Pick<EntryPreviewProps, 'getEntryNotes'> {
  text: string;
  onComplete: (completedText: string) => void;
}

/** Suggestions for the name being typed, and a preview of what `text` will add. */
export function EntryHints({ text, getEntryNotes, onComplete }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useProfile();
  const earlierNames = useUserState((state) => state.ingredientHistory);
  const entries = parseIngredientEntries(text);
  const completions = getCompletions(text, entries.at(-1), earlierNames, language);
  return (
    <>
      {completions.length > 0 && (
        <ChipRow>
          {completions.map(({ name, completedText }) => (
            <Chip
              key={name}
              label={capitalizeName(name)}
              aria-label={t('kitchen.field.suggestion', { name })}
              leading={<IngredientPicture name={name} />}
              onPress={() => onComplete(completedText)}
            />
          ))}
        </ChipRow>
      )}
      {entries.length > 0 && <EntryPreview entries={entries} getEntryNotes={getEntryNotes} />}
    </>
  );
}
