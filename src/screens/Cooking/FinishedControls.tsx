import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { spacing } from '../../theme/metrics';

interface Props {
  onBack: () => void;
  onDone: () => void;
  onPhotograph: () => void;
}

export function FinishedControls({ onBack, onDone, onPhotograph }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.row}>
        <Button variant="secondary" label={t('common.back')} onPress={onBack} style={styles.half} />
        <Button variant="secondary" label={t('common.done')} onPress={onDone} style={styles.half} />
      </View>
      <Button icon="camera" label={t('cooking.finished.photograph')} onPress={onPhotograph} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
});
