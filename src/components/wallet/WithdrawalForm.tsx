import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import AtSign from 'lucide-react-native/icons/at-sign';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useWithdrawEarningsMutation } from '../../services/walletApi';
import type { Wallet, WalletTransaction } from '../../types/api';
import { formatCents, parseCents } from '../../utils/money';
import { ActionBar, Button, ListGroup, ListRow, ScrollContent } from '../common';
import { AmountActionBar } from './AmountActionBar';
import { AmountCard } from './AmountCard';
import { BalanceCard } from './BalanceCard';

const MIN_PAYOUT_CENTS = 100;
const MAX_PAYOUT_CENTS = 1_000_000;

interface WithdrawalFormProps {
  wallet: Wallet;
  onEditMethod: () => void;
  onRequested: (payout: WalletTransaction) => void;
}

export const WithdrawalForm = ({
  wallet,
  onEditMethod,
  onRequested,
}: WithdrawalFormProps): JSX.Element => {
  const { withdrawableCents, currency, payoutEmail } = wallet;
  const maxCents = Math.min(withdrawableCents, MAX_PAYOUT_CENTS);
  const [withdrawEarnings] = useWithdrawEarningsMutation();
  const { getKey } = useIdempotencyKey();
  const form = useForm({ defaultValues: { amount: '' } });

  const submitForm = useFormSubmit(form, async ({ amount }) => {
    const input = { amount: parseCents(amount) ?? 0 };
    onRequested(await withdrawEarnings({ input, idempotencyKey: getKey(input) }).unwrap());
  });

  return (
    <>
      <ScrollContent>
        <BalanceCard
          label="Ready to withdraw"
          amountCents={withdrawableCents}
          currency={currency}
        />
        <AmountCard
          form={form}
          currency={currency}
          presets={[{ label: `Maximum ${formatCents(maxCents)}`, amountCents: maxCents }]}
          hint={`From ${formatCents(MIN_PAYOUT_CENTS)} to ${formatCents(MAX_PAYOUT_CENTS)} at a time.`}
        />
        <ListGroup title="Send to">
          <ListRow
            icon={AtSign}
            title="PayPal"
            subtitle={payoutEmail ?? 'No PayPal email yet'}
            onPress={onEditMethod}
          />
        </ListGroup>
      </ScrollContent>
      {payoutEmail === null ? (
        <ActionBar>
          <Button label="Add your PayPal email" onPress={onEditMethod} />
        </ActionBar>
      ) : (
        <AmountActionBar form={form} verb="Withdraw" icon={ArrowUpRight} onSubmit={submitForm} />
      )}
    </>
  );
};
