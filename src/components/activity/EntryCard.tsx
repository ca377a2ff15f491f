import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trophy from 'lucide-react-native/icons/trophy';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import type { Entry } from '../../types/api';
import { formatCents } from '../../utils/money';
import { formatOdds } from '../../utils/spots';
import { formatCount } from '../../utils/text';
import { formatMonthDay } from '../../utils/time';
import { Badge, Card, Column, Divider, Notice, Row, Text, Touchable } from '../common';
import { ListingRow } from '../listings/ListingRow';
import { ListingStateBadge } from '../listings/ListingStateBadge';
import { SoldProgress } from '../listings/SoldProgress';
import { TimeLeftBadge } from '../listings/TimeLeftBadge';
import { EntrySpots } from './EntrySpots';

interface EntryCardProps {
  entry: Entry;
  onPress: () => void;
}

const OutcomeBadge = ({ entry: { listing, status } }: { entry: Entry }): JSX.Element => {
  if (listing.state === 'live' && listing.endsAt !== null) {
    return <TimeLeftBadge endsAt={listing.endsAt} tone="primary" />;
  }
  if (status === 'won') {
    return <Badge icon={Trophy} tone="accent" label={`Won with spot ${listing.winnerSpot}`} />;
  }
  if (listing.state === 'drawn') {
    return <Badge label="Not picked" />;
  }
  return <ListingStateBadge state={listing.state} />;
};

/** Odds are shown only while the spots can still win. */
const EntryTotals = ({ entry }: { entry: Entry }): JSX.Element => {
  const { listing, status, spotNumbers, paidCents } = entry;
  const isActive = status === 'active';
  const spotCountText = formatCount(spotNumbers.length, 'spot');
  const paidText = formatCents(paidCents);
  return (
    <Column gap={0} align="flex-end" style={styles.totals}>
      <Text variant="bodyStrong" align="right">
        {isActive ? formatOdds(spotNumbers.length, listing.spotCount) : spotCountText}
      </Text>
      <Text variant="caption" color="textSecondary" align="right">
        {isActive ? `${spotCountText} · ${paidText}` : `${paidText} paid`}
      </Text>
    </Column>
  );
};

export const EntryCard = ({ entry, onPress }: EntryCardProps): JSX.Element => {
  const { listing, refundedCents } = entry;
  return (
    <Touchable onPress={onPress}>
      <Card>
        <ListingRow listing={listing}>
          <Row isWrapping>
            <OutcomeBadge entry={entry} />
            {listing.closedAt !== null && (
              <Text variant="caption" color="textSecondary">
                {formatMonthDay(listing.closedAt)}
              </Text>
            )}
          </Row>
        </ListingRow>
        {listing.state === 'live' && <SoldProgress listing={listing} />}
        <Divider />
        <Row gap={12}>
          <EntrySpots entry={entry} />
          <EntryTotals entry={entry} />
        </Row>
        {refundedCents > 0 && (
          <Notice tone="success" icon={RotateCcw} message={describeRefund(entry)} />
        )}
      </Card>
    </Touchable>
  );
};

function describeRefund({ listing, refundedCents }: Entry): string {
  const refund = `${formatCents(refundedCents)} refunded to your wallet`;
  return listing.state === 'drawn' ? `Order cancelled: ${refund}` : refund;
}

const styles = StyleSheet.create({
  totals: { maxWidth: '55%' },
});
