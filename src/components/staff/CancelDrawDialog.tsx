import Ban from 'lucide-react-native/icons/ban';
import type { JSX } from 'react';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useCancelListingMutation } from '../../services/listingsApi';
import type { FailingDraw } from '../../types/api';
import { formatCents } from '../../utils/money';
import { ReasonDialog } from '../common';

const REASON_PRESETS = [
  { label: 'Service outage', reason: 'The random number service was unavailable for 24 hours.' },
];

interface CancelDrawDialogProps {
  draw: FailingDraw;
  isVisible: boolean;
  onClose: () => void;
}

export const CancelDrawDialog = ({
  draw,
  isVisible,
  onClose,
}: CancelDrawDialogProps): JSX.Element => {
  const showSnackbar = useSnackbar();
  const [cancelListing] = useCancelListingMutation();
  const refundAmount = `${formatCents(draw.spotCount * draw.spotPriceCents)} ${draw.currency}`;

  const confirmCancellation = async (reason: string): Promise<void> => {
    await cancelListing({ listingId: draw.id, reason }).unwrap();
    showSnackbar('Listing cancelled. Every buyer was refunded.');
  };

  return (
    <ReasonDialog
      isVisible={isVisible}
      icon={Ban}
      title="Cancel this listing?"
      message={`Nobody wins "${draw.title}", and ${refundAmount} goes back to its buyers. Your reason is public.`}
      confirmLabel="Refund every buyer"
      cancelLabel="Keep retrying"
      isDestructive
      presets={REASON_PRESETS}
      onConfirm={confirmCancellation}
      onClose={onClose}
    />
  );
};
