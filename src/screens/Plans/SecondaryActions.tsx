import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PurchaseFlow } from './usePurchaseFlow';
import { LegalLinks } from '../../components/LegalLinks';
import { useManagePlan } from '../../components/plans/useManagePlan';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../theme/metrics';

export function SecondaryActions({ flow }: { flow: PurchaseFlow }): ReactElement {
  const { t } = useTranslation();
  const managePlan = useManagePlan();
  const isBusy = flow.step !== null;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <TextButton
          label={t('plans.actions.restore')}
          isDisabled={isBusy}
          onPress={flow.restorePurchases}
        />
        <TextButton label={t('plans.actions.manage')} isDisabled={isBusy} onPress={managePlan} />
      </View>
      <LegalLinks />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets already pad their text.
  container: { marginBottom: -spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
