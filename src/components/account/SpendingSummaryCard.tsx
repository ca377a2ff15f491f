import type { JSX } from 'react';
import type { SpendingLimits } from '../../types/api';
import { formatCents } from '../../utils/money';
import { Column, Divider, HeroCard, ProgressBar, StatisticRow, Text } from '../common';

export const SpendingSummaryCard = ({ limits }: { limits: SpendingLimits }): JSX.Element => {
  const { topupCents, limitCents, remainingCents } = limits;
  return (
    <HeroCard gap={16}>
      <Column gap={4}>
        <Text role="heading" variant="overline" color="onHeroSecondary">
          Added in the last 30 days
        </Text>
        <Text variant="display" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
          {formatCents(topupCents)}
        </Text>
      </Column>
      {limitCents === null || remainingCents === null ? (
        <Divider color="heroDivider" />
      ) : (
        <Column gap={8}>
          <ProgressBar
            ratio={1 - remainingCents / limitCents}
            color="accent"
            trackColor="heroTrack"
          />
          <Text variant="caption" color="onHeroSecondary">
            {formatCents(remainingCents)} left of your {formatCents(limitCents)} limit
          </Text>
        </Column>
      )}
      <StatisticRow
        isOnHero
        statistics={[
          { label: 'Spent', value: formatCents(limits.spentCents) },
          { label: 'Refunded', value: formatCents(limits.refundedCents) },
        ]}
      />
    </HeroCard>
  );
};
