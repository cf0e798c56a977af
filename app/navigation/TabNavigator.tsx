import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { PlanScreen } from '@/app/screens/plan/PlanScreen';
import { ProfileScreen } from '@/app/screens/profile/ProfileScreen';
import { RecipesScreen } from '@/app/screens/recipes/RecipesScreen';
import { ScanScreen } from '@/app/screens/scan/ScanScreen';
import { TodayScreen } from '@/app/screens/today/TodayScreen';
import type { TabParamList } from '@/types/navigation';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Scan" component={ScanScreen} />
      <Tabs.Screen name="Plan" component={PlanScreen} />
      <Tabs.Screen name="Recipes" component={RecipesScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
