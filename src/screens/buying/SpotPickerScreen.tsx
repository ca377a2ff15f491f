import type { JSX } from 'react';
import { QueryView, Screen } from '../../components/common';
import { SpotGridSkeleton } from '../../components/spots/SpotGridSkeleton';
import { SpotPicker } from '../../components/spots/SpotPicker';
import { SpotPickerHeader } from '../../components/spots/SpotPickerHeader';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import type { StackScreenProps } from '../../navigation/types';
import { useGetListingQuery } from '../../services/listingsApi';
import { useGetSpotGridQuery } from '../../services/spotsApi';
import { combineQueries } from '../../utils/combineQueries';

export const SpotPickerScreen = ({ route }: StackScreenProps<'SpotPicker'>): JSX.Element => {
  const { listingId } = route.params;
  const listingQuery = useGetListingQuery(listingId);
  const gridQuery = useGetSpotGridQuery(listingId, usePollingOptions());
  const grid = gridQuery.currentData;
  const hasClosed = grid !== undefined && grid.listingState !== 'live';

  return (
    <Screen>
      <SpotPickerHeader
        listing={hasClosed ? undefined : listingQuery.currentData}
        soldCount={grid?.soldNumbers.length}
      />
      <QueryView
        query={combineQueries({ listing: listingQuery, grid: gridQuery })}
        skeleton={<SpotGridSkeleton />}
      >
        {data => <SpotPicker {...data} onRefresh={gridQuery.refetch} />}
      </QueryView>
    </Screen>
  );
};
