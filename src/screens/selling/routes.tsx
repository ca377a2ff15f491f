import { Stack } from '../../navigation/stack';
import { CreateListingScreen } from './CreateListingScreen';
import { ListingSubmittedScreen } from './ListingSubmittedScreen';
import { ReviewDetailScreen } from './ReviewDetailScreen';
import { ReviewQueueScreen } from './ReviewQueueScreen';

export const sellingRoutes = (
  <>
    <Stack.Screen
      name="CreateListing"
      component={CreateListingScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen
      name="ListingSubmitted"
      component={ListingSubmittedScreen}
      options={{ animation: 'fade' }}
    />
  </>
);

export const listingReviewRoutes = (
  <>
    <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
    <Stack.Screen name="ReviewDetail" component={ReviewDetailScreen} />
  </>
);
