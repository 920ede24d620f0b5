import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createCountryOptions, getCountryCurrency, getCountryName } from '../../domain/countries';
import { createLanguageOptions, LANGUAGES } from '../../domain/languages';
import { SERVING_COUNT_RANGE, type Preferences } from '../../domain/preferences';
import { CardRowGroup } from '../CardRow';
import { DietSheet } from './DietSheet';
import { PickerSheet } from './PickerSheet';
import { formatCurrencyNote, formatDietSummary, formatLanguageNote } from './preferenceText';
import { SheetRow } from './SheetRow';
import { StepperSheet } from './StepperSheet';

interface Props extends PropsWithChildren {
  preferences: Preferences;
  onChange: (fields: Partial<Preferences>) => void;
}

/** The card that Setup and Settings share. `children` are further rows. */
export function PreferenceRows({ preferences, onChange, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <CardRowGroup>
      <SheetRow
        icon="location-outline"
        label={t('settings.country.title')}
        value={getCountryName(preferences.country)}
        renderSheet={(closeSheet) => (
          <PickerSheet
            field="country"
            value={preferences.country}
            createOptions={createCountryOptions}
            describeValue={formatCurrencyNote}
            onChange={(country) => onChange({ country, currency: getCountryCurrency(country) })}
            onClose={closeSheet}
          />
        )}
      />
      <SheetRow
        icon="language-outline"
        label={t('settings.language.title')}
        value={LANGUAGES[preferences.language].nativeName}
        renderSheet={(closeSheet) => (
          <PickerSheet
            field="language"
            value={preferences.language}
            createOptions={createLanguageOptions}
            describeValue={formatLanguageNote}
            onChange={(language) => onChange({ language })}
            onClose={closeSheet}
          />
        )}
      />
      <SheetRow
        icon="leaf-outline"
        label={t('settings.diet.title')}
        value={formatDietSummary(preferences)}
        renderSheet={(closeSheet) => (
          <DietSheet preferences={preferences} onChange={onChange} onClose={closeSheet} />
        )}
      />
      <SheetRow
        icon="people-outline"
        label={t('settings.servings.title')}
        value={String(preferences.servingCount)}
        renderSheet={(closeSheet) => (
          <StepperSheet
            field="servings"
            value={preferences.servingCount}
            range={SERVING_COUNT_RANGE}
            formatValue={String}
            onChange={(servingCount) => onChange({ servingCount })}
            onClose={closeSheet}
          />
        )}
      />
      {children}
    </CardRowGroup>
  );
}
