import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { JSX } from 'react';
import {
  CardsSkeleton,
  DayGroupedList,
  EmptyState,
  QueryView,
  Screen,
} from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { TransactionRow } from '../../components/wallet/TransactionRow';
import { WalletSummary } from '../../components/wallet/WalletSummary';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import type { StackScreenProps } from '../../navigation/types';
import {
  useGetWalletQuery,
  useListTransactionsInfiniteQuery,
  walletApi,
} from '../../services/walletApi';
import type { WalletTransaction } from '../../types/api';

const POLLING_INTERVAL_MS = 5_000;

export const WalletScreen = ({ navigation }: StackScreenProps<'Wallet'>): JSX.Element => {
  const pollingOptions = usePollingOptions(useHasPendingTransaction(), POLLING_INTERVAL_MS);
  const walletQuery = useGetWalletQuery(undefined, pollingOptions);
  const transactionsQuery = useListTransactionsInfiniteQuery(undefined, { ...pollingOptions });

  const getPressHandler = (transaction: WalletTransaction): (() => void) | undefined => {
    const { id, type, status, orderId, listingId } = transaction;
    if (orderId !== null) {
      return () => navigation.navigate('OrderDetail', { orderId });
    }
    if (listingId !== null) {
      return () => navigation.navigate('ListingDetail', { listingId });
    }
    if (type === 'topup' && status === 'pending') {
      return () => navigation.navigate('TopupPayment', { topupId: id });
    }
    return undefined;
  };

  return (
    <Screen
      header={<StackHeader title="Wallet" />}
      offlineMessage="Reconnect to add or withdraw funds."
    >
      <QueryView query={walletQuery} skeleton={<CardsSkeleton heights={[162, 66, 300]} />}>
        {wallet => (
          <DayGroupedList
            query={transactionsQuery}
            onRefresh={() => Promise.all([walletQuery.refetch(), transactionsQuery.refetch()])}
            ListHeaderComponent={
              <WalletSummary
                wallet={wallet}
                onAddFunds={() => navigation.navigate('AddFunds')}
                onWithdraw={() => navigation.navigate('Withdraw')}
              />
            }
            renderRow={transaction => (
              <TransactionRow transaction={transaction} onPress={getPressHandler(transaction)} />
            )}
            emptyState={
              <EmptyState
                icon={ReceiptText}
                title="No transactions yet"
                message="Add funds to pick your first spots. Every payment and refund shows here."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
};

function useHasPendingTransaction(): boolean {
  const { currentData } = walletApi.endpoints.listTransactions.useInfiniteQueryState(undefined);
  return currentData?.pages[0]?.items.some(({ status }) => status === 'pending') ?? false;
}
