import Dices from 'lucide-react-native/icons/dices';
import type { JSX } from 'react';
import {
  CardsSkeleton,
  EmptyState,
  QueryView,
  Screen,
  ScrollContent,
} from '../../components/common';
import { ResultReveal } from '../../components/draws/ResultReveal';
import { StackHeader } from '../../components/navigation/Header';
import { usePolledListing } from '../../hooks/usePolledListing';
import type { StackScreenProps } from '../../navigation/types';

const SKELETON_HEIGHTS = [300, 96, 64];

export const DrawResultScreen = ({
  navigation,
  route,
}: StackScreenProps<'DrawResult'>): JSX.Element => {
  const { listingId } = route.params;
  const query = usePolledListing(listingId);
  const state = query.currentData?.state;
  const isFull = state === 'filled' || state === 'drawn';
  // A cached listing can predate the purchase that filled it.
  const isOutdated = state === 'live' && query.isFetching;

  return (
    <Screen
      header={
        isFull ? undefined : <StackHeader title="Result" onClose={() => navigation.goBack()} />
      }
      hasDarkTop={isFull}
    >
      <QueryView
        query={isOutdated ? { ...query, currentData: undefined } : query}
        skeleton={<CardsSkeleton heights={SKELETON_HEIGHTS} />}
      >
        {listing =>
          isFull ? (
            <ResultReveal listing={listing} />
          ) : (
            <ScrollContent>
              <EmptyState
                icon={Dices}
                title="No result"
                message={
                  listing.closedAt === null
                    ? 'A winner is picked once every spot is sold.'
                    : 'This listing closed without a selection, and every spot was refunded.'
                }
                action={{
                  label: 'View listing',
                  onPress: () => navigation.popTo('ListingDetail', { listingId }),
                }}
              />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
};
