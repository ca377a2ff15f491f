import { Stack } from '../../navigation/stack';
import { PhotoViewerScreen } from './PhotoViewerScreen';
import { RecentResultsScreen } from './RecentResultsScreen';
import { SellerProfileScreen } from './SellerProfileScreen';
import { SellerRatingsScreen } from './SellerRatingsScreen';
import { WatchlistScreen } from './WatchlistScreen';

export const discoveryRoutes = (
  <>
    <Stack.Screen name="RecentResults" component={RecentResultsScreen} />
    <Stack.Screen name="SellerProfile" component={SellerProfileScreen} />
    <Stack.Screen name="SellerRatings" component={SellerRatingsScreen} />
    <Stack.Screen name="Watchlist" component={WatchlistScreen} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      // The iOS back swipe would compete with the swipe to the previous photo.
      options={{ animation: 'fade', gestureEnabled: false }}
    />
  </>
);
