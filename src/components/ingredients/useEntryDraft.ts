import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  formatIngredientEntries,
  parseIngredientEntries,
  type IngredientEntry,
} from '../../domain/ingredientEntry';
import { playHaptic } from '../playHaptic';
import { describeRejections, showEditToast, type EditSummary, type ListName } from './editMessages';
import { hideToast } from '../toast/toast';

export interface EntryDraft {
  text: string;
  /** Why `text` was not added, or an empty string. */
  error: string;
  setText: (text: string) => void;
  /** Adds the entries in `text`. The rejected ones become the new `text`. */
  submitText: (options?: { shouldToastRejections: boolean }) => void;
}

/** The state of an `EntryField`. */
export function useEntryDraft(
  listName: ListName,
  addEntries: (entries: IngredientEntry[]) => EditSummary,
): EntryDraft {
  const { t } = useTranslation();
  const [{ text, error }, setDraft] = useState({ text: '', error: '' });

  function submitText({ shouldToastRejections } = { shouldToastRejections: false }): void {
    if (text.trim() === '') return;
    const entries = parseIngredientEntries(text);
    if (entries.length === 0) return setDraft({ text, error: t('kitchen.field.noEntries') });

    const summary = addEntries(entries);
    const { rejections } = summary;
    setDraft({
      text: formatIngredientEntries(rejections.map(({ entry }) => entry)),
      error: describeRejections(rejections, listName),
    });
    if (rejections.length < entries.length) playHaptic();
    showEditToast(shouldToastRejections ? summary : { ...summary, rejections: [] }, listName);
  }

  function setText(nextText: string): void {
    // Above the keyboard, the toast of the previous add would cover the preview.
    if (text === '') hideToast();
    setDraft({ text: nextText, error: '' });
  }

  return { text, error, setText, submitText };
}
