import type { ReactElement, RefObject } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import { spacing } from '../../theme/metrics';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';
import { EntryHints } from './EntryHints';
import type { EntryPreviewProps } from './EntryPreview';
import type { EntryDraft } from './useEntryDraft';

/** Three lines. Longer text scrolls, so the screen's footer stays visible. */
const MAX_INPUT_HEIGHT = 84;

interface Props extends Pick<EntryPreviewProps, 'getEntryNotes'> {
  draft: EntryDraft;
  inputRef: RefObject<TextInput | null>;
  label: string;
  placeholder: string;
  addLabel: string;
  /** Replaces the add button while the field is empty. */
  emptyButton: ReactElement;
}

/** Takes one ingredient or a whole list, typed, dictated or pasted. */
export function EntryField({
  draft: { text, error, setText, submitText },
  inputRef,
  label,
  placeholder,
  addLabel,
  emptyButton,
  getEntryNotes,
}: Props): ReactElement {
  const hasText = text.trim() !== '';

  function handleReturn(): void {
    if (hasText) submitText();
    else Keyboard.dismiss();
  }

  function handleChangeText(nextText: string): void {
    // Some keyboards append a line break to a multiline input instead of submitting it.
    if (nextText === `${text}\n`) handleReturn();
    else setText(nextText);
  }

  function handleAdd(): void {
    submitText();
    inputRef.current?.focus();
  }

  function handleComplete(completedText: string): void {
    setText(completedText);
    inputRef.current?.focus();
  }

  const addButton = (
    <IconButton key="add" variant="primary" icon="add" label={addLabel} onPress={handleAdd} />
  );
  return (
    <>
      <View style={styles.field}>
        <TextField
          ref={inputRef}
          label={label}
          placeholder={placeholder}
          value={text}
          error={error}
          // A single-line input drops the line breaks of a pasted list.
          multiline
          submitBehavior="submit"
          returnKeyType="done"
          autoCapitalize="none"
          autoComplete="off"
          // Autocorrect would replace food names such as "amasi" and "samp".
          autoCorrect={false}
          onChangeText={handleChangeText}
          onSubmitEditing={handleReturn}
          trailing={hasText ? addButton : emptyButton}
          style={styles.input}
        />
      </View>
      {hasText && !error && (
        <EntryHints text={text} getEntryNotes={getEntryNotes} onComplete={handleComplete} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  // Scrolled text is drawn over the padding, so a margin keeps it off the border.
  input: { maxHeight: MAX_INPUT_HEIGHT, marginVertical: 5, paddingVertical: spacing.md },
});
