import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';

import { APPROVAL_DELAY_MS } from './fakeBilling';
import { usePurchaseDialog } from './purchaseDialog';
import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { spacing } from '../../src/theme/metrics';
import { createThemedStyles } from '../../src/theme/useColors';

/** Stands in for the store's payment sheet. It renders outside the app's providers. */
export function FakeStoreDialog(): ReactElement | null {
  const styles = useStyles();
  const dialog = usePurchaseDialog();
  if (!dialog) return null;

  const { description, selectChoice } = dialog;
  return (
    <Modal transparent statusBarTranslucent onRequestClose={() => selectChoice('cancel')}>
      <View style={styles.backdrop}>
        <Card style={styles.card}>
          <AppText role="heading" variant="heading">
            Fake store
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {description}. Nothing is charged. A pending purchase is approved after{' '}
            {APPROVAL_DELAY_MS / 1000} seconds.
          </AppText>
          <Button label="Success" onPress={() => selectChoice('success')} />
          <Button variant="tinted" label="Pending" onPress={() => selectChoice('pending')} />
          <Button variant="destructive" label="Failure" onPress={() => selectChoice('failure')} />
          <Button variant="secondary" label="Cancel" onPress={() => selectChoice('cancel')} />
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  card: { gap: spacing.md, padding: spacing.gutter },
}));
