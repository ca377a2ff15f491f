import type { JSX } from 'react';
import type { Member } from '../../types/api';
import { formatCents } from '../../utils/money';
import { Divider, StatisticRow } from '../common';
import { BalanceCard } from '../wallet/BalanceCard';

export const MemberWalletCard = ({ wallet }: { wallet: Member['wallet'] }): JSX.Element => (
  <BalanceCard label="Balance" amountCents={wallet.balanceCents} currency={wallet.currency}>
    <Divider color="heroDivider" />
    <StatisticRow
      isOnHero
      statistics={[
        { label: 'Ready to withdraw', value: formatCents(wallet.withdrawableCents) },
        { label: 'Pending earnings', value: formatCents(wallet.pendingEarningsCents) },
      ]}
    />
  </BalanceCard>
);
