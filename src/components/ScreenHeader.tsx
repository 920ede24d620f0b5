import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import type { Language } from '../domain/types';
import { sizes, spacing } from '../theme/metrics';

interface Props {
  /** A pushed screen goes back; a modal one closes. */
  dismissal: 'back' | 'close';
  title?: string;
  titleLanguage?: Language;
  trailing?: ReactNode;
}

export function ScreenHeader({ dismissal, title, titleLanguage, trailing }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={dismissal === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${dismissal}`)}
        onPress={() => navigation.goBack()}
      />
      {title ? (
        <AppText
          role="heading"
          variant="section"
          language={titleLanguage}
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget },
});
