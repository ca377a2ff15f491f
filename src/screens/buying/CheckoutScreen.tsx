import type { JSX } from 'react';
import { CheckoutContent } from '../../components/checkout/CheckoutContent';
import { CardsSkeleton, QueryView, Screen } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import type { StackScreenProps } from '../../navigation/types';
import { useGetListingQuery } from '../../services/listingsApi';
import { useGetSpotGridQuery } from '../../services/spotsApi';
import { useGetWalletQuery } from '../../services/walletApi';
import { combineQueries } from '../../utils/combineQueries';

const SKELETON_HEIGHTS = [160, 154, 116, 78];

export const CheckoutScreen = ({ route }: StackScreenProps<'Checkout'>): JSX.Element => {
  const { listingId, spotNumbers } = route.params;
  const query = combineQueries({
    listing: useGetListingQuery(listingId),
    grid: useGetSpotGridQuery(listingId, usePollingOptions()),
    wallet: useGetWalletQuery(),
  });

  return (
    <Screen>
      <StackHeader title="Checkout" />
      <QueryView query={query} skeleton={<CardsSkeleton heights={SKELETON_HEIGHTS} />}>
        {data => <CheckoutContent {...data} spotNumbers={spotNumbers} />}
      </QueryView>
    </Screen>
  );
};
