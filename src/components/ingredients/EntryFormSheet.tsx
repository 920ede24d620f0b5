import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { shallow as isShallowEqual } from 'zustand/shallow';

import type { IngredientEntry } from '../../domain/ingredientEntry';
import { sanitizeEntry, validateEntry } from '../../domain/pantry';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { playHaptic } from '../playHaptic';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

export interface EntrySheetProps<Entry> {
  title: string;
  entry: Entry;
  /** Receives a sanitized, valid entry. The caller unmounts the sheet, as it does for `onDelete`. */
  onSave: (entry: Entry) => void;
  onClose: () => void;
  onDelete?: () => void;
}

interface Props<Entry> extends EntrySheetProps<Entry> {
  /** The controls for the entry's fields other than `name` and `quantityText`. */
  renderOptions: (draft: Entry, setDraft: (draft: Entry) => void) => ReactNode;
}

export function EntryFormSheet<Entry extends Omit<IngredientEntry, 'isLeftover'>>({
  title,
  entry,
  onSave,
  onClose,
  onDelete,
  renderOptions,
}: Props<Entry>): ReactElement {
  const { t } = useTranslation();
  const quantityInput = useRef<TextInput>(null);
  const [draft, setDraft] = useState(entry);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const sanitizedDraft = sanitizeEntry(draft);
  const error = sanitizedDraft.name === '' ? 'name_required' : validateEntry(sanitizedDraft);
  const isErrorVisible = error !== null && (error !== 'name_required' || hasSubmitted);
  const errorMessage = isErrorVisible ? t(`kitchen.sheet.errors.${error}`) : null;

  function handleSave(): void {
    setHasSubmitted(true);
    if (error) return;
    playHaptic();
    onSave(sanitizedDraft);
  }

  function handleClose(): void {
    if (isShallowEqual(sanitizedDraft, sanitizeEntry(entry))) onClose();
    else setIsConfirmingDiscard(true);
  }

  function resumeEditing(): void {
    setIsConfirmingDiscard(false);
  }

  // Both branches render `Sheet` itself, so the native modal stays mounted between them.
  if (isConfirmingDiscard) {
    return (
      <Sheet title={t('kitchen.sheet.discardTitle')} onClose={resumeEditing}>
        <AppText color="textSecondary">{t('kitchen.sheet.discardMessage')}</AppText>
        <Button variant="destructive" label={t('kitchen.sheet.discard')} onPress={onClose} />
        <Button
          variant="secondary"
          label={t('kitchen.sheet.keepEditing')}
          onPress={resumeEditing}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={handleClose}
      footer={
        <View style={styles.actions}>
          {onDelete && (
            <Button
              variant="destructive"
              label={t('common.delete')}
              onPress={onDelete}
              style={styles.action}
            />
          )}
          <Button label={t('common.save')} onPress={handleSave} style={styles.action} />
        </View>
      }
    >
      <TextField
        isLabelVisible
        label={t('kitchen.sheet.name')}
        placeholder={t('kitchen.sheet.namePlaceholder')}
        value={draft.name}
        error={error === 'quantity_too_long' ? null : errorMessage}
        autoFocus={entry.name === ''}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(name) => setDraft({ ...draft, name })}
        onSubmitEditing={() => quantityInput.current?.focus()}
      />
      <TextField
        ref={quantityInput}
        isLabelVisible
        label={t('kitchen.sheet.quantity')}
        placeholder={t('kitchen.sheet.quantityPlaceholder')}
        value={draft.quantityText ?? ''}
        error={error === 'quantity_too_long' ? errorMessage : null}
        autoCapitalize="none"
        returnKeyType="done"
        onChangeText={(quantityText) => setDraft({ ...draft, quantityText })}
        onSubmitEditing={handleSave}
      />
      {renderOptions(draft, setDraft)}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1 },
});
