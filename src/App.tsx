import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ScreenToastHost } from './components/toast/ScreenToastHost';
import { i18n } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import { AuthController } from './session/authController';
import { AuthContext, ServicesContext } from './session/contexts';

export function App({ services }: { services: Services }): ReactElement {
  const [auth] = useState(() => new AuthController(services));

  useEffect(() => {
    void auth.restoreSession();
    return () => auth.stopBackgroundTasks();
  }, [auth]);

  return (
    <ServicesContext value={services}>
      <AuthContext value={auth}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <RootNavigator />
                <ScreenToastHost />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </AuthContext>
    </ServicesContext>
  );
}
