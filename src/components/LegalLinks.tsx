import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useServices } from '../session/contexts';
import { spacing } from '../theme/metrics';

/** Without a configured `url`, the link opens the app's own privacy screen. */
function LegalLink({ label, url }: { label: string; url?: string }): ReactElement {
  const navigation = useNavigation();
  const { links } = useServices();
  return (
    <Touchable
      role="link"
      onPress={() => (url ? links.openUrl(url) : navigation.navigate('Privacy'))}
      style={styles.link}
    >
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <View style={styles.row}>
      <LegalLink label={t('common.terms')} url={links.termsUrl} />
      <AppText aria-hidden variant="caption" color="textSecondary">
        ·
      </AppText>
      <LegalLink label={t('common.privacy')} url={links.privacyUrl} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  link: { alignItems: 'center', justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
