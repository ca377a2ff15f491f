import { StackActions, useNavigation } from '@react-navigation/native';
import Dices from 'lucide-react-native/icons/dices';
import Lock from 'lucide-react-native/icons/lock';
import type { JSX } from 'react';
import type { ListingPhase } from '../../hooks/useListingPhase';
import { EmptyState, ScrollContent } from '../common';

const CLOSING_REASONS: Partial<Record<ListingPhase, string>> = {
  expired: "Time is up. If it didn't fill in time, every spot is refunded.",
  ended_unfilled: 'Time ran out before it filled. Every spot was refunded.',
  sold_bin: 'Someone used Buy It Now. Every spot was refunded.',
  cancelled: 'It was cancelled. Every spot was refunded.',
};

interface SpotsUnavailableProps {
  listingId: string;
  phase: ListingPhase;
}

/** Replaces the grid once the listing is no longer on sale. */
export const SpotsUnavailable = ({ listingId, phase }: SpotsUnavailableProps): JSX.Element => {
  const navigation = useNavigation();
  return (
    <ScrollContent>
      {phase === 'filled' || phase === 'drawn' ? (
        <EmptyState
          icon={Dices}
          title="Every spot is sold"
          message="This listing is full, so an independent random service picks the winner."
          action={{
            label: 'View result',
            onPress: () => navigation.dispatch(StackActions.replace('DrawResult', { listingId })),
          }}
        />
      ) : (
        <EmptyState
          icon={Lock}
          title="This listing has closed"
          message={CLOSING_REASONS[phase] ?? 'Its spots are not on sale.'}
          action={{ label: 'Back to listing', onPress: () => navigation.goBack() }}
        />
      )}
    </ScrollContent>
  );
};
