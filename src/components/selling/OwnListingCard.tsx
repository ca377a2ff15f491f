import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { useServerTime } from '../../hooks/useServerTime';
import type { OwnListing } from '../../types/api';
import { formatCents } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { formatDuration, formatMonthDay } from '../../utils/time';
import { Button, Card, IconButton, Notice, Row, Text, Touchable } from '../common';
import { ListingRow } from '../listings/ListingRow';
import { ListingStateBadge } from '../listings/ListingStateBadge';
import { SoldProgress } from '../listings/SoldProgress';
import { getMainSellerAction, SELLER_ACTIONS, type SellerAction } from './sellerActions';

interface OwnListingCardProps {
  listing: OwnListing;
  onAction: (action: SellerAction) => void;
  onOpenOptions: () => void;
}

export const OwnListingCard = ({
  listing,
  onAction,
  onOpenOptions,
}: OwnListingCardProps): JSX.Element => {
  const navigation = useNavigation();
  const { state, rejectReason, cancelReason } = listing;
  const mainAction = getMainSellerAction(listing);

  const openListing = (): void =>
    listing.canEdit
      ? onAction('edit')
      : navigation.navigate('ListingDetail', { listingId: listing.id });

  return (
    <Card>
      <Row align="flex-start">
        <Touchable onPress={openListing} style={styles.summary}>
          <ListingRow listing={listing} subtitle={describePricing(listing)}>
            <Row gap={6} isWrapping>
              <ListingStateBadge state={state} />
              <ListingTiming listing={listing} />
            </Row>
          </ListingRow>
        </Touchable>
        <IconButton
          icon={Ellipsis}
          label={`Options for ${listing.title}`}
          size={32}
          onPress={onOpenOptions}
        />
      </Row>
      {state === 'live' && <SoldProgress listing={listing} />}
      {state === 'rejected' && rejectReason !== null && (
        <Notice tone="danger" icon={CircleAlert} title="What to change" message={rejectReason} />
      )}
      {cancelReason !== null && (
        <Notice tone="neutral" title="Cancelled by Spotlot" message={cancelReason} />
      )}
      {mainAction && (
        <Button
          label={SELLER_ACTIONS[mainAction].label}
          icon={SELLER_ACTIONS[mainAction].icon}
          variant="soft"
          isSmall
          onPress={() => onAction(mainAction)}
        />
      )}
    </Card>
  );
};

const ListingTiming = ({ listing }: { listing: OwnListing }): JSX.Element => {
  const timing = useServerTime(nowMs => describeTiming(listing, nowMs));
  return (
    <Text variant="caption" color="textSecondary">
      {timing}
    </Text>
  );
};

function describePricing({ state, totalPriceCents, binPriceCents, spotCount }: OwnListing): string {
  return state === 'sold_bin'
    ? `${formatCents(binPriceCents)} · Buy It Now`
    : `${formatCents(totalPriceCents)} · ${formatCount(spotCount, 'spot')}`;
}

function describeTiming(
  { state, closedAt, endsAt, submittedAt, createdAt }: OwnListing,
  nowMs: number,
): string {
  if (closedAt !== null) {
    return formatMonthDay(closedAt);
  }
  if (state === 'filled') {
    return 'Sold out';
  }
  if (endsAt !== null) {
    const remainingMs = Date.parse(endsAt) - nowMs;
    return remainingMs > 0 ? `Ends in ${formatDuration(remainingMs)}` : 'Closing';
  }
  return submittedAt === null
    ? `Created ${formatMonthDay(createdAt)}`
    : `Sent ${formatMonthDay(submittedAt)}`;
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
