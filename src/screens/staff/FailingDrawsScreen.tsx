import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import { useState, type JSX } from 'react';
import { EmptyState, PagedList, ReasonDialog, Screen } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { FailingDrawCard } from '../../components/staff/FailingDrawCard';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { toApiError } from '../../services/apiError';
import { useCancelListingMutation } from '../../services/listingsApi';
import { useListFailingDrawsInfiniteQuery, useRetryDrawMutation } from '../../services/staffApi';

const REASON_PRESETS = [
  { label: 'Service outage', reason: 'The random number service was unavailable for 24 hours.' },
];

export const FailingDrawsScreen = (): JSX.Element => {
  const showSnackbar = useSnackbar();
  const drawsQuery = useListFailingDrawsInfiniteQuery(undefined, usePollingOptions());
  const [retryDraw] = useRetryDrawMutation();
  const [cancelListing] = useCancelListingMutation();
  const [cancellingListingId, setCancellingListingId] = useState<string | null>(null);

  const requestRetry = (listingId: string): Promise<void> =>
    retryDraw(listingId)
      .unwrap()
      .then(() => showSnackbar('Retrying. It leaves this list once a winner is drawn.'))
      .catch((error: unknown) => showSnackbar(toApiError(error).message, 'error'));

  const cancelAndRefund = async (reason: string): Promise<void> => {
    if (cancellingListingId !== null) {
      await cancelListing({ listingId: cancellingListingId, reason }).unwrap();
      showSnackbar('Listing cancelled. Every buyer was refunded.');
    }
  };

  return (
    <Screen
      header={<StackHeader title="Failing draws" />}
      offlineMessage="Reconnect to retry or cancel a draw."
    >
      <PagedList
        query={drawsQuery}
        renderItem={({ item }) => (
          <FailingDrawCard
            draw={item}
            onRetry={() => requestRetry(item.id)}
            onCancel={() => setCancellingListingId(item.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Check}
            title="No failing draws"
            message="A full listing appears here if the random number service doesn't give its result."
          />
        }
      />
      <ReasonDialog
        isVisible={cancellingListingId !== null}
        icon={Ban}
        title="Cancel this listing?"
        message="Every buyer is refunded and nobody wins. All members can read your reason."
        confirmLabel="Refund every buyer"
        cancelLabel="Keep retrying"
        isDestructive
        presets={REASON_PRESETS}
        onConfirm={cancelAndRefund}
        onClose={() => setCancellingListingId(null)}
      />
    </Screen>
  );
};
