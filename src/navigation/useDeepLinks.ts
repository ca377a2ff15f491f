import { getStateFromPath, StackActions } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { CurrentUserContext } from '../contexts/CurrentUserContext';
import { navigationRef } from './stack';

const SCHEME_PREFIX = 'spotlot://';
// Ids become part of API paths, so a link may carry nothing but a UUID.
const ID_PATTERN = '([0-9a-f-]{36})';

const LINKED_SCREENS = {
  ListingDetail: `listings/:listingId${ID_PATTERN}`,
  Certificate: `listings/:listingId${ID_PATTERN}/certificate`,
  OrderDetail: `orders/:orderId${ID_PATTERN}`,
};

/** Opens the screen of a spotlot:// link. While signed out, the link waits for the sign-in. */
export function useDeepLinks(isNavigationReady: boolean): void {
  const isSignedIn = useContext(CurrentUserContext) !== null;
  const [pendingUrl, setPendingUrl] = useState<string | null>(null);

  useEffect(() => {
    void Linking.getInitialURL().then(setPendingUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => setPendingUrl(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (pendingUrl && isSignedIn && isNavigationReady) {
      setPendingUrl(null);
      openLink(pendingUrl);
    }
  }, [pendingUrl, isSignedIn, isNavigationReady]);
}

function openLink(url: string): void {
  const path = url
    .toLowerCase()
    .replace(SCHEME_PREFIX, '')
    .replace(/[?#].*/, '');
  const route = getStateFromPath(path, { screens: LINKED_SCREENS })?.routes[0];
  if (route) {
    navigationRef.dispatch(StackActions.push(route.name, route.params));
  }
}
