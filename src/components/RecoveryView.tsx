import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenScrollView } from './ScreenScrollView';
import { dishIllustrations, sceneIllustrations } from '../theme/illustrations';
import { createThemedStyles } from '../theme/useColors';

interface Props {
  title: string;
  message: string;
  onRetry: () => void;
}

/** A full-screen failure. It needs no navigator, so it also works when that has failed. */
export function RecoveryView({ title, message, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="auto" />
      <ScreenScrollView>
        <EmptyState
          illustration={dishIllustrations.stew}
          accents={[sceneIllustrations.chilli, sceneIllustrations.lemon]}
          title={title}
          message={message}
        />
        <Button label={t('common.retry')} onPress={onRetry} />
      </ScreenScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
