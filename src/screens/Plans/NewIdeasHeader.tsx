import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { sizes, spacing } from '../../theme/metrics';

/** Replaces the title when Plans covers a round that the user has not seen yet. */
export function NewIdeasHeader({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      <Button
        variant="tinted"
        label={t('plans.seeIdeas')}
        trailingIcon="arrow-forward"
        onPress={onClose}
        style={styles.link}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  link: { flex: 1, minHeight: sizes.touchTarget },
});
