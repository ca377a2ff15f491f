import CreditCard from 'lucide-react-native/icons/credit-card';
import Lock from 'lucide-react-native/icons/lock';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type JSX } from 'react';
import { useForm } from 'react-hook-form';
import { BreakNotice } from '../../components/account/BreakNotice';
import { SuspensionNotice } from '../../components/account/SuspensionNotice';
import { Notice, RadioGroup, Screen, ScrollContent } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { AmountActionBar } from '../../components/wallet/AmountActionBar';
import { AmountCard, createDollarPreset } from '../../components/wallet/AmountCard';
import { CurrentBalanceRow } from '../../components/wallet/CurrentBalanceRow';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useIsSelfExcluded } from '../../hooks/useIsSelfExcluded';
import type { StackScreenProps } from '../../navigation/types';
import { useGetSpendingLimitsQuery } from '../../services/accountApi';
import { useCreateTopupMutation } from '../../services/walletApi';
import type { TopupMethod } from '../../types/api';
import type { Option } from '../../types/option';
import { formatCents, formatCentsForInput, parseCents } from '../../utils/money';
import type { WalletParamList } from './params';

const MIN_TOPUP_CENTS = 1_000;
const MAX_TOPUP_CENTS = 200_000;

const PRESETS = [10, 25, 50, 100].map(createDollarPreset);

const METHOD_OPTIONS: Option<TopupMethod>[] = [
  {
    value: 'card',
    label: 'Card',
    description: 'We never see your card number',
    icon: CreditCard,
  },
  {
    value: 'paypal',
    label: 'PayPal',
    description: 'Sign in to PayPal to approve',
    icon: Wallet,
  },
];

export const AddFundsScreen = ({
  navigation,
  route,
}: StackScreenProps<'AddFunds'>): JSX.Element => {
  const { shortfallCents, previousInput } = route.params ?? {};
  const { suspensionReason, selfExcludedUntil } = useCurrentUser();
  const isRestricted = useIsSelfExcluded(selfExcludedUntil) || suspensionReason !== null;
  const remainingLimitCents = useGetSpendingLimitsQuery().currentData?.remainingCents ?? null;
  const [createTopup] = useCreateTopupMutation();
  const { getKey } = useIdempotencyKey();
  const [method, setMethod] = useState(previousInput?.method ?? 'card');
  const form = useForm({ defaultValues: { amount: getInitialAmount(route.params) } });

  const submitForm = useFormSubmit(form, async ({ amount }) => {
    const input = { amount: parseCents(amount) ?? 0, method };
    const topup = await createTopup({ input, idempotencyKey: getKey(input) }).unwrap();
    // `replace` acts on the top screen, which is another one if the member went back meanwhile.
    if (navigation.isFocused()) {
      navigation.replace('TopupPayment', { topupId: topup.id, shortfallCents });
    }
  });

  return (
    <Screen header={<StackHeader title="Add funds" />} offlineMessage="Reconnect to add funds.">
      <ScrollContent>
        <SuspensionNotice reason={suspensionReason} />
        <BreakNotice endsAt={selfExcludedUntil} />
        <CurrentBalanceRow shortfallCents={shortfallCents} />
        <AmountCard
          control={form.control}
          name="amount"
          label="Amount"
          presets={PRESETS}
          hint={describeAllowedAmounts(remainingLimitCents)}
        />
        <RadioGroup label="Pay with" options={METHOD_OPTIONS} value={method} onChange={setMethod} />
        <Notice
          title="Only earnings can be withdrawn"
          message="Money you add stays in your wallet for spots and Buy It Now. Refunds go there too."
        />
      </ScrollContent>
      <AmountActionBar
        control={form.control}
        verb="Add"
        icon={Lock}
        isDisabled={isRestricted}
        onSubmit={submitForm}
      />
    </Screen>
  );
};

function describeAllowedAmounts(remainingLimitCents: number | null): string {
  const range = `From ${formatCents(MIN_TOPUP_CENTS)} to ${formatCents(MAX_TOPUP_CENTS)} at a time.`;
  return remainingLimitCents === null
    ? range
    : `${range}\n${formatCents(remainingLimitCents)} left of your 30-day limit.`;
}

function getInitialAmount(params: WalletParamList['AddFunds']): string {
  const amountCents = params?.previousInput?.amount ?? params?.shortfallCents;
  if (amountCents === undefined) {
    return '';
  }
  return formatCentsForInput(Math.min(Math.max(amountCents, MIN_TOPUP_CENTS), MAX_TOPUP_CENTS));
}
