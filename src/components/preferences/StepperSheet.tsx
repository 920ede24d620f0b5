import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { incrementValue, type NumberRange } from '../../domain/preferences';
import { sizes, spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { playHaptic } from '../playHaptic';
import { Sheet } from '../Sheet';

interface Props extends PropsWithChildren {
  field: 'servings' | 'speechRate';
  value: number;
  range: NumberRange;
  formatValue: (value: number) => string;
  /** Called for each step. */
  onChange: (value: number) => void;
  onClose: () => void;
}

export function StepperSheet({
  field,
  value,
  range,
  formatValue,
  onChange,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();

  function changeValue(increment: number): void {
    const nextValue = incrementValue(value, increment, range);
    playHaptic();
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
    onChange(nextValue);
  }

  return (
    <Sheet
      title={t(`settings.${field}.title`)}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <AppText color="textSecondary">{t(`settings.${field}.note`)}</AppText>
      <Card style={styles.stepper}>
        <IconButton
          icon="remove"
          label={t(`settings.${field}.decrease`)}
          variant="tinted"
          size={sizes.control}
          isDisabled={value <= range.min}
          onPress={() => changeValue(-range.step)}
        />
        <AppText variant="title">{formatValue(value)}</AppText>
        <IconButton
          icon="add"
          label={t(`settings.${field}.increase`)}
          variant="tinted"
          size={sizes.control}
          isDisabled={value >= range.max}
          onPress={() => changeValue(range.step)}
        />
      </Card>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
});
