import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { PropsWithChildren, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { CodeScreen } from '../screens/Code/CodeScreen';
import { CookingScreen } from '../screens/Cooking/CookingScreen';
import { DishPhotoScreen } from '../screens/DishPhoto/DishPhotoScreen';
import { FirstSyncScreen } from '../screens/FirstSync/FirstSyncScreen';
import { PhotoCaptureScreen } from '../screens/PhotoCapture/PhotoCaptureScreen';
import { PlansScreen } from '../screens/Plans/PlansScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { RecipeScreen } from '../screens/Recipe/RecipeScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SetupScreen } from '../screens/Setup/SetupScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { useUserState } from '../session/useUserState';
import { useColors, useScheme } from '../theme/useColors';

const Stack = createStackNavigator<StackParamList>();

function StackContainer({ children }: PropsWithChildren): ReactElement {
  const { background } = useColors();
  const baseTheme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation, cardStyle: { flex: 1 } }}>
        {children}
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function SignedOutNavigator(): ReactElement {
  return (
    <StackContainer>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </StackContainer>
  );
}

export function SignedInNavigator(): ReactElement {
  const hasCompletedFirstSync = useUserState((state) => state.hasCompletedFirstSync);
  const hasProfile = useUserState((state) => state.records.profiles.length > 0);
  const modalAnimation = useReducedMotion() ? 'none' : 'slide_from_bottom';

  // Only the first sync can tell a new account from one that is new to this phone.
  if (!hasCompletedFirstSync) return <FirstSyncScreen />;
  return (
    <StackContainer>
      {hasProfile ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Recipe" component={RecipeScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Group screenOptions={{ animation: modalAnimation, gestureEnabled: false }}>
            <Stack.Screen name="Cooking" component={CookingScreen} />
            <Stack.Screen name="DishPhoto" component={DishPhotoScreen} />
            <Stack.Screen name="PhotoCapture" component={PhotoCaptureScreen} />
            <Stack.Screen name="Plans" component={PlansScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Setup" component={SetupScreen} />
      )}
    </StackContainer>
  );
}
