import BellRing from 'lucide-react-native/icons/bell-ring';
import Heart from 'lucide-react-native/icons/heart';
import type { JSX } from 'react';
import { EmptyState, Notice, Screen } from '../../components/common';
import { ListingGrid } from '../../components/discovery/ListingGrid';
import { WatchToggle } from '../../components/listings/WatchButton';
import { StackHeader } from '../../components/navigation/Header';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { useIsSelfExcluded } from '../../hooks/useIsSelfExcluded';
import type { StackScreenProps } from '../../navigation/types';
import { useListWatchedListingsInfiniteQuery } from '../../services/watchlistApi';
import type { ListingSummary } from '../../types/api';

export const WatchlistScreen = ({ navigation }: StackScreenProps<'Watchlist'>): JSX.Element => {
  const query = useListWatchedListingsInfiniteQuery();
  const hasListings = Boolean(query.currentData?.pages[0]?.items.length);
  return (
    <Screen header={<StackHeader title="Watchlist" />}>
      <ListingGrid
        query={query}
        header={hasListings ? <AlertsNotice /> : undefined}
        renderAction={renderRemoveButton}
        emptyState={
          <EmptyState
            icon={Heart}
            title="Nothing watched yet"
            message="Tap the heart on a listing. We'll tell you when it's 75% full and when its last hour starts."
            action={{
              label: 'Browse listings',
              onPress: () => navigation.popTo('Tabs', { screen: 'Browse' }),
            }}
          />
        }
      />
    </Screen>
  );
};

const AlertsNotice = (): JSX.Element => {
  const message = useIsSelfExcluded(useCurrentUser().selfExcludedUntil)
    ? "Watchlist notifications are off while you're taking a break."
    : "We'll tell you when a listing is 75% full and when its last hour starts.";
  return <Notice icon={BellRing} message={message} />;
};

function renderRemoveButton({ id, title }: ListingSummary): JSX.Element {
  return <WatchToggle listingId={id} isWatched label={`Remove from watchlist: ${title}`} />;
}
