import { useRef, type JSX } from 'react';
import type { OwnListing } from '../../types/api';
import { BottomSheet, Column, Divider, ListRow, Row, type BottomSheetProps } from '../common';
import { ListingRow } from '../listings/ListingRow';
import { ListingStateBadge } from '../listings/ListingStateBadge';
import { listSellerActions, SELLER_ACTIONS, type SellerAction } from './sellerActions';

interface SellerActionsSheetProps extends Pick<BottomSheetProps, 'ref'> {
  listing: OwnListing | null;
  /** Called once the sheet has closed. */
  onAction: (listing: OwnListing, action: SellerAction) => void;
}

export const SellerActionsSheet = ({
  ref,
  listing,
  onAction,
}: SellerActionsSheetProps): JSX.Element => {
  const selectedActionRef = useRef<SellerAction | null>(null);

  const selectAction = (action: SellerAction): void => {
    selectedActionRef.current = action;
    ref.current?.close();
  };

  const reportSelection = (): void => {
    if (listing && selectedActionRef.current) {
      onAction(listing, selectedActionRef.current);
    }
    selectedActionRef.current = null;
  };

  const renderAction = (action: SellerAction): JSX.Element => {
    const { label, description, icon, isDestructive } = SELLER_ACTIONS[action];
    return (
      <ListRow
        key={action}
        title={label}
        subtitle={description}
        icon={icon}
        tone={isDestructive ? 'danger' : 'primary'}
        onPress={() => selectAction(action)}
      />
    );
  };

  return (
    <BottomSheet ref={ref} title="Listing options" onClosed={reportSelection}>
      {listing && (
        <>
          <ListingRow listing={listing}>
            <Row>
              <ListingStateBadge state={listing.state} />
            </Row>
          </ListingRow>
          <Divider />
          <Column gap={0}>{listSellerActions(listing).map(renderAction)}</Column>
        </>
      )}
    </BottomSheet>
  );
};
