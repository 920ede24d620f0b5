import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { GetIdeasButton } from '../../components/ideas/GetIdeasButton';
import { useEntitlement, useRecords } from '../../session/useUserState';
import { spacing } from '../../theme/metrics';

/** The next step towards a generation, and the remaining count. */
export function GenerationControls({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPantryEmpty = useRecords('pantryItems').length === 0;
  const { remainingCount } = useEntitlement();

  function openKitchen(): void {
    navigation.navigate('Tabs', { screen: 'Kitchen', params: { shouldFocusField: true } });
  }

  return (
    <View style={styles.controls}>
      {isPantryEmpty ? (
        <Button icon="add" label={t('ideas.addIngredients')} onPress={openKitchen} />
      ) : (
        <GetIdeasButton label={label} />
      )}
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('ideas.remaining', { count: remainingCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 10, paddingTop: spacing.xs },
});
