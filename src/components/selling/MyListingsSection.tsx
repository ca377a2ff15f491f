import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import { useRef, useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import {
  useCountOwnListingsQuery,
  useListOwnListingsInfiniteQuery,
} from '../../services/sellingApi';
import type { ListingState, OwnListing } from '../../types/api';
import { EmptyState, PagedList, type BottomSheetHandle } from '../common';
import { ListingStateFilter } from './ListingStateFilter';
import { OwnListingCard } from './OwnListingCard';
import { SellerActionDialog } from './SellerActionDialog';
import type { ConfirmedSellerAction, SellerAction } from './sellerActions';
import { SellerActionsSheet } from './SellerActionsSheet';

interface Confirmation {
  listing: OwnListing;
  action: ConfirmedSellerAction;
  isVisible: boolean;
}

export const MyListingsSection = (): JSX.Element => {
  const navigation = useNavigation();
  const [state, setState] = useState<ListingState>();
  const listQuery = useListOwnListingsInfiniteQuery({ state });
  const totalsQuery = useCountOwnListingsQuery();
  const totals = totalsQuery.currentData?.totals ?? [];
  const hasFilter = totals.length > 0;
  const sheetRef = useRef<BottomSheetHandle>(null);
  const [sheetListing, setSheetListing] = useState<OwnListing | null>(null);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  const refetch = (): Promise<unknown> => Promise.all([listQuery.refetch(), totalsQuery.refetch()]);

  const openOptions = (listing: OwnListing): void => {
    setSheetListing(listing);
    sheetRef.current?.open();
  };

  const startAction = (listing: OwnListing, action: SellerAction): void => {
    const { id: listingId, orderId } = listing;
    switch (action) {
      case 'edit':
        return navigation.navigate('CreateListing', { listingId, mode: 'edit' });
      case 'duplicate':
      case 'relist':
        return navigation.navigate('CreateListing', { listingId, mode: 'duplicate' });
      case 'viewOrder':
        return orderId === null ? undefined : navigation.navigate('OrderDetail', { orderId });
      default:
        return setConfirmation({ listing, action, isVisible: true });
    }
  };

  return (
    <>
      {hasFilter && <ListingStateFilter totals={totals} value={state} onChange={setState} />}
      <PagedList
        key={state}
        query={{ ...listQuery, refetch }}
        emptyState={
          <NoListings isFiltered={state !== undefined} onShowAll={() => setState(undefined)} />
        }
        contentContainerStyle={hasFilter && styles.belowFilter}
        renderItem={({ item }) => (
          <OwnListingCard
            listing={item}
            onAction={action => startAction(item, action)}
            onOpenOptions={() => openOptions(item)}
          />
        )}
      />
      <SellerActionsSheet ref={sheetRef} listing={sheetListing} onAction={startAction} />
      {confirmation && (
        <SellerActionDialog
          {...confirmation}
          onClose={() => setConfirmation({ ...confirmation, isVisible: false })}
        />
      )}
    </>
  );
};

interface NoListingsProps {
  isFiltered: boolean;
  onShowAll: () => void;
}

const NoListings = ({ isFiltered, onShowAll }: NoListingsProps): JSX.Element => {
  const navigation = useNavigation();
  if (isFiltered) {
    return (
      <EmptyState
        icon={Tag}
        title="Nothing here now"
        message="None of your listings matches this filter."
        action={{ label: 'Show all', onPress: onShowAll }}
      />
    );
  }
  return (
    <EmptyState
      icon={Tag}
      title="Nothing listed yet"
      message="Name your price and split it into spots. If it doesn't fill, you keep the item and pay nothing."
      action={{
        label: 'List an item',
        icon: Tag,
        onPress: () => navigation.navigate('CreateListing'),
      }}
    />
  );
};

const styles = StyleSheet.create({
  belowFilter: { paddingTop: 4 },
});
