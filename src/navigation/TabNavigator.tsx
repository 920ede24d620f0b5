import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { useDataProblemToasts } from '../hooks/useDataProblemToasts';
import { IdeasScreen } from '../screens/Ideas/IdeasScreen';
import { KitchenScreen } from '../screens/Kitchen/KitchenScreen';
import { useOpenPlansAtZero } from '../screens/Plans/useOpenPlansAtZero';
import { SavedScreen } from '../screens/Saved/SavedScreen';
import { ShoppingScreen } from '../screens/Shopping/ShoppingScreen';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useDataProblemToasts();
  useOpenPlansAtZero();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Kitchen" component={KitchenScreen} />
      <Tab.Screen name="Ideas" component={IdeasScreen} />
      <Tab.Screen name="Shopping" component={ShoppingScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
    </Tab.Navigator>
  );
}
