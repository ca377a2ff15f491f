import Star from 'lucide-react-native/icons/star';
import type { ComponentProps, JSX } from 'react';
import { useTimeLeft } from '../../../hooks/useTimeLeft';
import type { Listing } from '../../../types/api';
import { formatCents } from '../../../utils/money';
import { formatOdds } from '../../../utils/spots';
import { formatCount, formatInteger } from '../../../utils/text';
import { formatMonthDay } from '../../../utils/time';
import { Card, Column, Icon, Row, StatisticRow, Text } from '../../common';
import { SoldProgressBar } from '../SoldProgress';
import type { ListingSectionProps } from './types';

type Statistic = ComponentProps<typeof StatisticRow>['statistics'][number];

export const ListingPriceCard = ({ listing, phase }: ListingSectionProps): JSX.Element => {
  const timeStatistic = useTimeStatistic({ listing, phase });
  return (
    <Card>
      <StatisticRow
        statistics={[
          {
            label: 'Spot price',
            value: formatCents(listing.spotPriceCents),
            valueColor: 'primary',
          },
          { label: 'Total price', value: formatCents(listing.totalPriceCents) },
          timeStatistic,
        ]}
      />
      <SaleProgress listing={listing} />
    </Card>
  );
};

const SaleProgress = ({ listing }: { listing: Listing }): JSX.Element => (
  <Column gap={8}>
    <SoldProgressBar listing={listing} />
    <Row gap={2} justify="space-between" isWrapping>
      <Text variant="label">
        {formatInteger(listing.soldCount)} of {formatCount(listing.spotCount, 'spot')} sold
      </Text>
      {listing.ownedSpotCount > 0 && !listing.isRefunded && (
        <Row gap={4}>
          <Icon icon={Star} size={13} color="accentText" isFilled />
          <Text variant="label" color="accentText">
            You own {formatInteger(listing.ownedSpotCount)}
          </Text>
        </Row>
      )}
      {listing.ownedSpotCount === 0 && listing.closedAt === null && (
        <Text variant="caption" color="textSecondary">
          {formatOdds(1, listing.spotCount)} each
        </Text>
      )}
    </Row>
  </Column>
);

function useTimeStatistic({ listing, phase }: ListingSectionProps): Statistic {
  const { endsAt, closedAt } = listing;
  const { text, isFinalHour } = useTimeLeft(endsAt);

  if (phase === 'live' && text !== null) {
    return { label: 'Ends in', value: text, valueColor: isFinalHour ? 'danger' : 'text' };
  }
  if (endsAt === null) {
    return { label: 'Runs for', value: formatCount(listing.durationDays, 'day') };
  }
  return phase === 'filled'
    ? { label: 'Spots left', value: '0' }
    : { label: 'Ended', value: formatMonthDay(closedAt ?? endsAt) };
}
