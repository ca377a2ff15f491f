import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { JSX } from 'react';
import { DayGroupedList, EmptyState, Screen } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { TransactionRow } from '../../components/wallet/TransactionRow';
import type { StackScreenProps } from '../../navigation/types';
import { useListMemberTransactionsInfiniteQuery } from '../../services/staffApi';

export const MemberTransactionsScreen = ({
  route,
}: StackScreenProps<'MemberTransactions'>): JSX.Element => {
  const transactionsQuery = useListMemberTransactionsInfiniteQuery(route.params.userId);
  return (
    <Screen
      header={<StackHeader title="Member's wallet" />}
      offlineMessage="The latest transactions may be missing."
    >
      <DayGroupedList
        query={transactionsQuery}
        renderRow={transaction => <TransactionRow transaction={transaction} />}
        emptyState={
          <EmptyState
            icon={ReceiptText}
            title="No transactions"
            message="This member hasn't used their wallet yet."
          />
        }
      />
    </Screen>
  );
};
