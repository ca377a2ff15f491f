import Ban from 'lucide-react-native/icons/ban';
import { useEffect, useEffectEvent, useState, type JSX } from 'react';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { toApiError } from '../../services/apiError';
import { useCancelListingMutation } from '../../services/listingsApi';
import { useSetListingFeaturedMutation } from '../../services/reviewApi';
import type { Listing } from '../../types/api';
import { ActionBar, Button, ErrorNotice, ReasonDialog } from '../common';
import { FeaturedSwitch } from './FeaturedSwitch';

const CANCELLATION_PRESETS = [
  { label: 'Unavailable', reason: 'The item is no longer available.' },
  { label: 'Authenticity', reason: "We couldn't confirm that the item is authentic." },
  { label: 'Breaks the rules', reason: "The listing breaks Spotlot's rules." },
];

/** A reviewer's controls for a live listing. */
export const ModerationBar = ({ listing }: { listing: Listing }): JSX.Element => {
  const showSnackbar = useSnackbar();
  const isOffline = useIsOffline();
  const [setListingFeatured, featuring] = useSetListingFeaturedMutation();
  const [cancelListing] = useCancelListingMutation();
  const [isCancelling, setIsCancelling] = useState(false);
  // The switch moves at once, and moves back if the request fails.
  const requestedValue = featuring.isError ? undefined : featuring.originalArgs?.featured;
  // Once the listing itself changes, the switch follows it again.
  const forgetRequest = useEffectEvent(featuring.reset);
  useEffect(() => forgetRequest(), [listing.featured]);

  const sendCancellation = async (reason: string): Promise<void> => {
    await cancelListing({ listingId: listing.id, reason }).unwrap();
    showSnackbar('Listing cancelled. Any buyers were refunded.');
  };

  return (
    <ActionBar>
      <FeaturedSwitch
        value={requestedValue ?? listing.featured}
        isDisabled={isOffline || featuring.isLoading}
        onChange={featured => void setListingFeatured({ listingId: listing.id, featured })}
      />
      <ErrorNotice message={featuring.error && toApiError(featuring.error).message} />
      <Button
        label="Cancel listing"
        icon={Ban}
        variant="dangerOutlined"
        requiresConnection
        onPress={() => setIsCancelling(true)}
      />
      <ReasonDialog
        isVisible={isCancelling}
        icon={Ban}
        title="Cancel this listing?"
        message="Every buyer is refunded, and your reason is shown on the listing. This can't be undone."
        confirmLabel="Cancel and refund"
        cancelLabel="Keep it live"
        presets={CANCELLATION_PRESETS}
        isDestructive
        onConfirm={sendCancellation}
        onClose={() => setIsCancelling(false)}
      />
    </ActionBar>
  );
};
