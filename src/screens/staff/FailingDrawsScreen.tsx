import Check from 'lucide-react-native/icons/check';
import { useState, type JSX } from 'react';
import { EmptyState, PagedList, Screen } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { CancelDrawDialog } from '../../components/staff/CancelDrawDialog';
import { FailingDrawCard } from '../../components/staff/FailingDrawCard';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { toApiError } from '../../services/apiError';
import { useListFailingDrawsInfiniteQuery, useRetryDrawMutation } from '../../services/staffApi';
import type { FailingDraw } from '../../types/api';

export const FailingDrawsScreen = (): JSX.Element => {
  const showSnackbar = useSnackbar();
  const drawsQuery = useListFailingDrawsInfiniteQuery(undefined, usePollingOptions());
  const [retryDraw] = useRetryDrawMutation();
  // Kept after the dialog closes, so that its text stays while it fades out.
  const [selectedDraw, setSelectedDraw] = useState<FailingDraw | null>(null);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const requestRetry = (listingId: string): Promise<void> =>
    retryDraw(listingId)
      .unwrap()
      .then(() => showSnackbar('Retrying. It leaves this list once a winner is drawn.'))
      .catch((error: unknown) => showSnackbar(toApiError(error).message, 'error'));

  const openCancelDialog = (draw: FailingDraw): void => {
    setSelectedDraw(draw);
    setIsDialogVisible(true);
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
            onCancel={() => openCancelDialog(item)}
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
      {selectedDraw && (
        <CancelDrawDialog
          draw={selectedDraw}
          isVisible={isDialogVisible}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </Screen>
  );
};
