import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { JSX } from 'react';
import { TabBar } from '../components/navigation/TabBar';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { BrowseScreen } from '../screens/discovery/BrowseScreen';
import { HomeScreen } from '../screens/discovery/HomeScreen';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps): JSX.Element => <TabBar {...props} />;

export const TabNavigator = (): JSX.Element => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tabs.Screen name="Home" component={HomeScreen} />
    <Tabs.Screen name="Browse" component={BrowseScreen} />
    <Tabs.Screen name="Activity" component={ActivityScreen} />
    <Tabs.Screen name="Profile" component={ProfileScreen} />
  </Tabs.Navigator>
);
