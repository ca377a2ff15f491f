import type { JSX } from 'react';
import { CardsSkeleton, QueryView, Screen, ScrollContent } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { WithdrawalEmptyState } from '../../components/wallet/WithdrawalEmptyState';
import { WithdrawalForm } from '../../components/wallet/WithdrawalForm';
import { WithdrawalOutcome } from '../../components/wallet/WithdrawalOutcome';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import type { StackScreenProps } from '../../navigation/types';
import { toApiError } from '../../services/apiError';
import { useGetWalletQuery, useWithdrawEarningsMutation } from '../../services/walletApi';
import type { PayoutInput, Wallet } from '../../types/api';

export const WithdrawScreen = ({ navigation }: StackScreenProps<'Withdraw'>): JSX.Element => {
  const walletQuery = useGetWalletQuery();
  const [withdrawEarnings, withdrawal] = useWithdrawEarningsMutation();
  const { getKey } = useIdempotencyKey();

  const requestWithdrawal = async (input: PayoutInput): Promise<void> => {
    await withdrawEarnings({ input, idempotencyKey: getKey(input) }).unwrap();
  };

  const renderContent = (wallet: Wallet): JSX.Element => {
    if (withdrawal.data) {
      return (
        <WithdrawalOutcome
          payout={withdrawal.data}
          wallet={wallet}
          onDone={() => navigation.goBack()}
        />
      );
    }
    // A request whose response was lost can empty the wallet. Its form stays, for the retry.
    if (wallet.withdrawableCents === 0 && withdrawal.isUninitialized) {
      return (
        <ScrollContent onRefresh={walletQuery.refetch}>
          <WithdrawalEmptyState wallet={wallet} />
        </ScrollContent>
      );
    }
    return (
      <WithdrawalForm
        wallet={wallet}
        isOutcomeUnknown={withdrawal.isError && toApiError(withdrawal.error).status === null}
        onEditMethod={() => navigation.navigate('PayoutMethod')}
        onSubmit={requestWithdrawal}
      />
    );
  };

  return (
    <Screen header={<StackHeader title="Withdraw" />} offlineMessage="Reconnect to withdraw.">
      <QueryView query={walletQuery} skeleton={<CardsSkeleton heights={[102, 190, 86]} />}>
        {renderContent}
      </QueryView>
    </Screen>
  );
};
