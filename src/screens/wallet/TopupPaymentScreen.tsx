import type { JSX } from 'react';
import { QueryView, Screen } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { ApprovalPage } from '../../components/wallet/ApprovalPage';
import { CancelPaymentDialog } from '../../components/wallet/CancelPaymentDialog';
import { TopupOutcome } from '../../components/wallet/TopupOutcome';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import type { StackScreenProps } from '../../navigation/types';
import { useGetTopupQuery, walletApi } from '../../services/walletApi';
import type { Topup } from '../../types/api';

const POLLING_INTERVAL_MS = 1_000;

/** The outcome comes from the server, so paying in the system browser works as well. */
export const TopupPaymentScreen = ({
  navigation,
  route,
}: StackScreenProps<'TopupPayment'>): JSX.Element => {
  const { topupId, shortfallCents } = route.params;
  const pollingOptions = usePollingOptions(useIsTopupPending(topupId), POLLING_INTERVAL_MS);
  const topupQuery = useGetTopupQuery(topupId, pollingOptions);
  // Without a server the member can simply leave: an unpaid top-up expires by itself.
  const isServerReachable = !useIsOffline() && topupQuery.error === undefined;
  const isCancellable = isServerReachable && topupQuery.currentData?.stage === 'awaiting_approval';

  const closeScreen = (): void => navigation.goBack();
  const retryTopup = ({ amountCents, method }: Topup): void =>
    navigation.replace('AddFunds', {
      shortfallCents,
      previousInput: { amount: amountCents, method },
    });

  return (
    <Screen
      header={<StackHeader title="Payment" onClose={closeScreen} />}
      offlineMessage="If you have paid, the funds will still reach your wallet."
    >
      <QueryView query={topupQuery}>
        {topup =>
          topup.stage === 'awaiting_approval' && topup.approvalUrl !== null ? (
            <ApprovalPage key={topup.approvalUrl} url={topup.approvalUrl} />
          ) : (
            <TopupOutcome
              topup={topup}
              doneLabel={shortfallCents === undefined ? 'Done' : 'Back to your purchase'}
              onDone={closeScreen}
              onRetry={() => retryTopup(topup)}
            />
          )
        }
      </QueryView>
      <CancelPaymentDialog topupId={topupId} isEnabled={isCancellable} />
    </Screen>
  );
};

function useIsTopupPending(topupId: string): boolean {
  const { currentData: topup } = walletApi.endpoints.getTopup.useQueryState(topupId);
  return topup?.status === 'pending';
}
