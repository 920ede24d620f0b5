import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SignedInNavigator, SignedOutNavigator } from './StackNavigators';
import { RecoveryView } from '../components/RecoveryView';
import { hideToast } from '../components/toast/toast';
import { SessionContext, useAuth } from '../session/contexts';
import { fontAssets } from '../theme/typography';

function RenderErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RecoveryView
      title={t('common.recovery.title')}
      message={t('common.recovery.message')}
      onRetry={resetErrorBoundary}
    />
  );
}

export function RootNavigator(): ReactElement | null {
  const { t } = useTranslation();
  const auth = useAuth();
  const authState = useStore(auth.store);
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isReady = authState.status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  // A toast and its Undo belong to the session that showed them.
  useEffect(() => hideToast, [authState]);

  if (!isReady) return null;
  if (authState.status === 'storageFailed') {
    return (
      <RecoveryView
        title={t('common.recovery.storageTitle')}
        message={t('common.recovery.storageMessage')}
        onRetry={() => auth.restoreSession()}
      />
    );
  }
  return (
    <ErrorBoundary FallbackComponent={RenderErrorFallback}>
      {authState.status === 'signedIn' ? (
        <SessionContext value={authState.session}>
          <SignedInNavigator />
        </SessionContext>
      ) : (
        <SignedOutNavigator />
      )}
    </ErrorBoundary>
  );
}
