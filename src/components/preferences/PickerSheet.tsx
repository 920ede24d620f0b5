import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { searchOptions, type SearchOption } from '../../domain/optionSearch';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { NoMatchCard } from '../NoMatchCard';
import { playHaptic } from '../playHaptic';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { OptionPicker } from './OptionPicker';

interface Props<Value> {
  field: 'country' | 'language';
  value: Value;
  createOptions: () => SearchOption<Value>[];
  /** Returns a sentence on the effect of a selection. */
  describeValue: (value: Value) => string;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function PickerSheet<Value extends string>({
  field,
  value,
  createOptions,
  describeValue,
  onChange,
  onClose,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [options] = useState(createOptions);
  const [query, setQuery] = useState('');
  const [pickedValue, setPickedValue] = useState<Value | null>(null);
  const isSearching = query.trim() !== '';
  const matches = searchOptions(options, query);
  const selectedValue = pickedValue ?? (isSearching ? matches[0]?.value : value);
  const title = t(`settings.${field}.title`);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    setPickedValue(null);
  }

  function confirmSelection(): void {
    if (!selectedValue) return;
    playHaptic();
    if (selectedValue !== value) onChange(selectedValue);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button label={t('common.done')} isDisabled={!selectedValue} onPress={confirmSelection} />
      }
    >
      <SearchField
        label={t(`settings.${field}.search`)}
        query={query}
        onChangeQuery={changeQuery}
        onSubmit={confirmSelection}
      />
      {selectedValue ? (
        <>
          <OptionPicker
            // The native pickers track a row index, which is stale once the rows change.
            key={query}
            label={title}
            options={matches}
            value={selectedValue}
            onChange={setPickedValue}
          />
          <View aria-live="polite" style={styles.captions}>
            <AppText variant="caption" color="textSecondary" style={styles.description}>
              {describeValue(selectedValue)}
            </AppText>
            {isSearching && (
              <AppText variant="captionBold" color="brandText">
                {t('settings.picker.matchCount', { count: matches.length })}
              </AppText>
            )}
          </View>
        </>
      ) : (
        <NoMatchCard title={t(`settings.${field}.noMatch`)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  captions: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
  description: { flex: 1 },
});
