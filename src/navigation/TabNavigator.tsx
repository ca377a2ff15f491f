import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { JSX, ReactNode } from 'react';
import { UnseenResultOpener } from '../components/activity/UnseenResultOpener';
import { TabBar } from '../components/navigation/TabBar';
import { useActivityBadgeCounts } from '../hooks/useActivityBadgeCounts';
import { useActivityPolling } from '../hooks/useActivityPolling';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { BrowseScreen } from '../screens/discovery/BrowseScreen';
import { HomeScreen } from '../screens/discovery/HomeScreen';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps): JSX.Element => <TabBar {...props} />;

// Results open by themselves on Home only: the app starts there, and it has no input to interrupt.
const renderHomeLayout = ({ children }: { children: ReactNode }): JSX.Element => (
  <>
    {children}
    <UnseenResultOpener />
  </>
);

export const TabNavigator = (): JSX.Element => {
  useActivityPolling();
  const { razzes, orders, listings } = useActivityBadgeCounts();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Home" component={HomeScreen} layout={renderHomeLayout} />
      <Tabs.Screen name="Browse" component={BrowseScreen} />
      <Tabs.Screen
        name="Activity"
        component={ActivityScreen}
        options={{ tabBarBadge: razzes + orders + listings }}
      />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
};
