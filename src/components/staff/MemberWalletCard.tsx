import type { JSX } from 'react';
import type { Member } from '../../types/api';
import { formatCents } from '../../utils/money';
import { Column, Divider, HeroCard, StatisticRow, Text } from '../common';

export const MemberWalletCard = ({ wallet }: { wallet: Member['wallet'] }): JSX.Element => (
  <HeroCard>
    <Column gap={4} accessible>
      <Text variant="overline" color="onHeroSecondary">
        Balance · {wallet.currency}
      </Text>
      <Text variant="title1" color="onHero">
        {formatCents(wallet.balanceCents)}
      </Text>
    </Column>
    <Divider color="heroDivider" />
    <StatisticRow
      isOnHero
      statistics={[
        { label: 'Ready to withdraw', value: formatCents(wallet.withdrawableCents) },
        { label: 'Pending earnings', value: formatCents(wallet.pendingEarningsCents) },
      ]}
    />
  </HeroCard>
);
