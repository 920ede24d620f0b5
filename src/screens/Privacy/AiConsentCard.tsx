import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useSession } from '../../session/contexts';
import { useRecords } from '../../session/useUserState';
import { updateProfile } from '../../store/profile';
import { palettes } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';

/** Renders nothing during Setup, whose own button gives the first consent. */
export function AiConsentCard(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const { store } = useSession();
  const [profile] = useRecords('profiles');
  if (!profile) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText variant="label">{t('privacy.consent.label')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(profile.hasAiConsent ? 'privacy.consent.on' : 'privacy.consent.off')}
        </AppText>
      </View>
      <Switch
        // `Switch` does not convert `aria-label` to the native prop.
        accessibilityLabel={t('privacy.consent.label')}
        value={profile.hasAiConsent}
        onValueChange={(hasAiConsent) => updateProfile(store, { hasAiConsent })}
        trackColor={{ true: colors.success, false: colors.textSecondary }}
        ios_backgroundColor={colors.textSecondary}
        thumbColor={palettes.light.card}
        style={styles.switch}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1, gap: 2 },
  switch: { alignSelf: 'center' },
});
