import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Landmark from 'lucide-react-native/icons/landmark';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { PayoutInput, Wallet } from '../../types/api';
import { formatCents, parseCents } from '../../utils/money';
import { SuspensionNotice } from '../account/SuspensionNotice';
import { ActionBar, Button, ListGroup, ListRow, Notice, ScrollContent } from '../common';
import { AmountActionBar } from './AmountActionBar';
import { AmountCard } from './AmountCard';
import { BalanceCard } from './BalanceCard';

const MIN_PAYOUT_CENTS = 100;
const MAX_PAYOUT_CENTS = 1_000_000;

interface WithdrawalFormProps {
  wallet: Wallet;
  /** The last request got no response. */
  isOutcomeUnknown: boolean;
  onEditMethod: () => void;
  onSubmit: (input: PayoutInput) => Promise<void>;
}

export const WithdrawalForm = ({
  wallet,
  isOutcomeUnknown,
  onEditMethod,
  onSubmit,
}: WithdrawalFormProps): JSX.Element => {
  const { withdrawableCents, currency, payoutEmail } = wallet;
  const maxCents = Math.min(withdrawableCents, MAX_PAYOUT_CENTS);
  const { suspensionReason } = useCurrentUser();
  const form = useForm({ defaultValues: { amount: '' } });
  const submitForm = useFormSubmit(form, ({ amount }) =>
    onSubmit({ amount: parseCents(amount) ?? 0 }),
  );

  return (
    <>
      <ScrollContent>
        <SuspensionNotice reason={suspensionReason} />
        {isOutcomeUnknown && (
          <Notice
            tone="accent"
            title="It may have gone through"
            message="Try the same amount again to find out. It won't be sent twice."
          />
        )}
        <BalanceCard
          label="Ready to withdraw"
          amountCents={withdrawableCents}
          currency={currency}
        />
        <AmountCard
          control={form.control}
          name="amount"
          label="Amount"
          presets={[{ label: `Maximum ${formatCents(maxCents)}`, value: maxCents }]}
          hint={`From ${formatCents(MIN_PAYOUT_CENTS)} to ${formatCents(MAX_PAYOUT_CENTS)} at a time.`}
        />
        <ListGroup title="Send to">
          <ListRow
            icon={Landmark}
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
        <AmountActionBar
          control={form.control}
          verb="Withdraw"
          icon={ArrowUpRight}
          isDisabled={suspensionReason !== null}
          onSubmit={submitForm}
        />
      )}
    </>
  );
};
