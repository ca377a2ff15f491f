import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useActivitySummary } from '../../services/activityApi';

/**
 * Opens a result that the member has not seen, once the screen that renders this is focused. Of
 * several new results it opens only the first; the others wait in My Razzes.
 */
export const UnseenResultOpener = (): null => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const listingIds = useActivitySummary()?.unseenResultListingIds;
  // Remembered here too, because the request that marks a result as seen can fail.
  const handledIdsRef = useRef(new Set<string>());

  useEffect(() => {
    const handledIds = handledIdsRef.current;
    const listingId = listingIds?.find(id => !handledIds.has(id));
    if (listingId !== undefined && isFocused && !isOffline) {
      listingIds?.forEach(id => handledIds.add(id));
      navigation.navigate('DrawResult', { listingId });
    }
  }, [isFocused, isOffline, listingIds, navigation]);

  return null;
};
