import type { JSX } from 'react';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useCancelListingMutation } from '../../services/listingsApi';
import {
  useDeleteDraftMutation,
  useSubmitListingMutation,
  useWithdrawListingMutation,
} from '../../services/sellingApi';
import type { OwnListing } from '../../types/api';
import { ConfirmDialog } from '../common';
import { ListingRow } from '../listings/ListingRow';
import { SELLER_ACTIONS, type ConfirmedSellerAction } from './sellerActions';

const DIALOG_TEXTS = {
  submit: {
    title: 'Submit for review?',
    message: "It goes live as soon as it's approved. You can withdraw it until then.",
    confirmLabel: 'Submit listing',
    successMessage: 'Submitted for review.',
  },
  withdraw: {
    title: 'Withdraw this listing?',
    message: 'It becomes a draft and loses its position in the review queue.',
    confirmLabel: 'Withdraw listing',
    successMessage: 'Moved back to your drafts.',
  },
  cancel: {
    title: 'Cancel this listing?',
    message: 'It ends now. You can relist the item later, with a new review.',
    confirmLabel: 'Cancel listing',
    successMessage: 'Listing cancelled.',
  },
  delete: {
    title: 'Delete this listing?',
    message: "This can't be undone.",
    confirmLabel: 'Delete listing',
    successMessage: 'Listing deleted.',
  },
};

interface SellerActionDialogProps {
  listing: OwnListing;
  action: ConfirmedSellerAction;
  isVisible: boolean;
  onClose: () => void;
}

export const SellerActionDialog = ({
  listing,
  action,
  ...props
}: SellerActionDialogProps): JSX.Element => {
  const showSnackbar = useSnackbar();
  const [submitListing] = useSubmitListingMutation();
  const [withdrawListing] = useWithdrawListingMutation();
  const [cancelListing] = useCancelListingMutation();
  const [deleteDraft] = useDeleteDraftMutation();
  const { successMessage, ...texts } = DIALOG_TEXTS[action];
  const { icon, isDestructive } = SELLER_ACTIONS[action];

  const sendAction = async (): Promise<void> => {
    const requests = {
      submit: () => submitListing(listing.id),
      withdraw: () => withdrawListing(listing.id),
      cancel: () => cancelListing({ listingId: listing.id }),
      delete: () => deleteDraft(listing.id),
    };
    await requests[action]().unwrap();
    showSnackbar(successMessage);
  };

  return (
    <ConfirmDialog
      icon={icon}
      isDestructive={isDestructive}
      cancelLabel="Not now"
      requiresConnection
      onConfirm={sendAction}
      {...texts}
      {...props}
    >
      <ListingRow listing={listing} />
    </ConfirmDialog>
  );
};
