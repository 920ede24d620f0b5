import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { allergenValues, dietValues } from '../../api/generated';
import type { Preferences } from '../../domain/preferences';
import type { Allergen } from '../../domain/types';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { playHaptic } from '../playHaptic';
import { SectionHeader } from '../SectionHeader';
import { Sheet } from '../Sheet';

interface Props {
  preferences: Preferences;
  /** Called for each tap, so that dismissing the sheet never drops an allergy. */
  onChange: (fields: Partial<Preferences>) => void;
  onClose: () => void;
}

export function DietSheet({ preferences, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { allergens } = preferences;

  function changeFields(fields: Partial<Preferences>): void {
    playHaptic();
    onChange(fields);
  }

  function toggleAllergen(allergen: Allergen): void {
    changeFields({
      allergens: allergens.includes(allergen)
        ? allergens.filter((other) => other !== allergen)
        : [...allergens, allergen],
    });
  }

  return (
    <Sheet
      title={t('settings.diet.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <AppText color="textSecondary">{t('settings.diet.warning')}</AppText>
      <SectionHeader title={t('settings.diet.dietSection')} />
      <View role="radiogroup" style={styles.chips}>
        {dietValues.map((diet) => (
          <Chip
            key={diet}
            role="radio"
            label={t(`settings.diets.${diet}`)}
            leading={<Icon name="ellipse-outline" size={16} color="textSecondary" />}
            isChecked={diet === preferences.diet}
            onPress={() => changeFields({ diet })}
          />
        ))}
      </View>
      <SectionHeader title={t('settings.diet.allergenSection')} />
      <View style={styles.chips}>
        {allergenValues.map((allergen) => (
          <Chip
            key={allergen}
            role="checkbox"
            label={t(`settings.allergens.${allergen}`)}
            leading={<Icon name="square-outline" size={16} color="textSecondary" />}
            isChecked={allergens.includes(allergen)}
            onPress={() => toggleAllergen(allergen)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
