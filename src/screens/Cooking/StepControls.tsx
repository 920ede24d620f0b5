import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StepReader } from './useStepReader';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { sizes, spacing } from '../../theme/metrics';

// Larger than other buttons, for wet hands.
const PAGE_BUTTON_HEIGHT = 68;

interface Props {
  reader: StepReader;
  isFirstStep: boolean;
  isLastStep: boolean;
  onBack: () => void;
  onNext: () => void;
  onFinish: () => void;
}

export function StepControls({
  reader,
  isFirstStep,
  isLastStep,
  onBack,
  onNext,
  onFinish,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isReadingStep = reader.mode === 'step';
  const isReadingAll = reader.mode === 'all';
  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon={isReadingStep ? 'stop' : 'volume-high'}
          label={t(isReadingStep ? 'cooking.stopReading' : 'cooking.readStep')}
          variant={isReadingStep ? 'primary' : 'card'}
          size={sizes.control}
          onPress={() => reader.toggleReading('step')}
        />
        <Button
          variant="tinted"
          icon={isReadingAll ? 'pause' : 'play'}
          label={t(isReadingAll ? 'cooking.pause' : 'cooking.readAll')}
          onPress={() => reader.toggleReading('all')}
          style={styles.readAll}
        />
      </View>
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t('common.back')}
          isDisabled={isFirstStep}
          onPress={onBack}
          style={styles.back}
        />
        {isLastStep ? (
          <Button key="finish" label={t('cooking.cooked')} onPress={onFinish} style={styles.next} />
        ) : (
          <Button
            trailingIcon="arrow-forward"
            label={t('cooking.next')}
            onPress={onNext}
            style={styles.next}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
  readAll: { minWidth: 140 },
  back: { flexGrow: 1, minHeight: PAGE_BUTTON_HEIGHT },
  next: { width: '60%', minHeight: PAGE_BUTTON_HEIGHT },
});
