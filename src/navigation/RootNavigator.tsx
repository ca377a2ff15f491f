import { useContext, type JSX } from 'react';
import { useColorScheme } from 'react-native';
import { CurrentUserContext } from '../contexts/CurrentUserContext';
import { accountRoutes, helpRoutes } from '../screens/account/routes';
import { activityRoutes } from '../screens/activity/routes';
import { authRoutes } from '../screens/auth/routes';
import { buyingRoutes } from '../screens/buying/routes';
import { discoveryRoutes } from '../screens/discovery/routes';
import { disputeReviewRoutes, ordersRoutes } from '../screens/orders/routes';
import { listingReviewRoutes, sellingRoutes } from '../screens/selling/routes';
import { staffRoutes } from '../screens/staff/routes';
import { payoutReviewRoutes, walletRoutes } from '../screens/wallet/routes';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

export const RootNavigator = (): JSX.Element => {
  const user = useContext(CurrentUserContext);
  const statusBarStyle = useColorScheme() === 'dark' ? 'light' : 'dark';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, statusBarStyle }}>
      {user ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {accountRoutes}
          {activityRoutes}
          {buyingRoutes}
          {discoveryRoutes}
          {ordersRoutes}
          {sellingRoutes}
          {walletRoutes}
          {user.isReviewer && (
            <>
              {staffRoutes}
              {listingReviewRoutes}
              {disputeReviewRoutes}
              {payoutReviewRoutes}
            </>
          )}
        </>
      ) : (
        authRoutes
      )}
      {/* The key removes these screens from the stack on sign-in and sign-out. */}
      <Stack.Group navigationKey={user?.id ?? 'signedOut'}>{helpRoutes}</Stack.Group>
    </Stack.Navigator>
  );
};
