import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabParamList = {
  Kitchen: { shouldFocusField?: boolean } | undefined;
  Ideas: undefined;
  Shopping: undefined;
  Saved: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  Code: { email: string };
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Recipe: { recipeId: string };
  Cooking: { recipeId: string };
  DishPhoto: { cookEventId: string };
  PhotoCapture: undefined;
  Plans: { isOverNewIdeas?: boolean } | undefined;
  Settings: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = StackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
