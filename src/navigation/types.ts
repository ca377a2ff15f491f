import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountParamList } from '../screens/account/params';
import type { ActivityParamList, ActivityTabParams } from '../screens/activity/params';
import type { AuthParamList } from '../screens/auth/params';
import type { BuyingParamList } from '../screens/buying/params';
import type { BrowseTabParams, DiscoveryParamList } from '../screens/discovery/params';
import type { OrdersParamList } from '../screens/orders/params';
import type { SellingParamList } from '../screens/selling/params';
import type { StaffParamList } from '../screens/staff/params';
import type { WalletParamList } from '../screens/wallet/params';

export type TabParamList = {
  Home: undefined;
  Browse: BrowseTabParams | undefined;
  Activity: ActivityTabParams | undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  ActivityParamList &
  AuthParamList &
  BuyingParamList &
  DiscoveryParamList &
  OrdersParamList &
  SellingParamList &
  StaffParamList &
  WalletParamList;

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;
