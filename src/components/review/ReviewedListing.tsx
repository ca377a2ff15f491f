import Ban from 'lucide-react-native/icons/ban';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Star from 'lucide-react-native/icons/star';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../config/theme';
import type { Listing, ListingReview } from '../../types/api';
import { formatCents } from '../../utils/money';
import { formatHandle } from '../../utils/text';
import { Badge, Column, Notice, Row, Text } from '../common';
import { ListingStateBadge } from '../listings/ListingStateBadge';
import { PhotoGallery } from '../listings/PhotoGallery';
import { SoldProgress } from '../listings/SoldProgress';
import { ItemDetailsCard, SaleTermsCard } from '../selling/ListingTerms';
import { SellerHistoryCard } from './SellerHistoryCard';
import { WaitingTimeBadge } from './WaitingTimeBadge';

/** Everything that a reviewer reads before deciding. */
export const ReviewedListing = ({ review }: { review: ListingReview }): JSX.Element => {
  const { listing, sellerHistory } = review;
  const { state, rejectReason, cancelReason } = listing;
  return (
    <>
      <View style={styles.gallery}>
        <PhotoGallery photoUrls={listing.photoUrls} title={listing.title} />
      </View>
      <ListingHeading listing={listing} />
      {sellerHistory.isSuspended && (
        <Notice tone="danger" icon={Ban} message="This seller is suspended." />
      )}
      {rejectReason !== null && (
        <Notice
          tone="accent"
          icon={RotateCcw}
          title={state === 'rejected' ? 'Reason for rejection' : 'Previously rejected'}
          message={rejectReason}
        />
      )}
      {cancelReason !== null && (
        <Notice tone="neutral" title="Reason for cancelling" message={cancelReason} />
      )}
      <ItemDetailsCard listing={listing} />
      <SaleTermsCard
        listing={listing}
        currency={listing.currency}
        spotPriceCents={listing.spotPriceCents}
      />
      <SellerHistoryCard review={review} />
    </>
  );
};

const ListingHeading = ({ listing }: { listing: Listing }): JSX.Element => {
  const { state, submittedAt, seller, totalPriceCents, currency } = listing;
  return (
    <Column gap={8}>
      <Row gap={6} isWrapping>
        <ListingStateBadge state={state} />
        {state === 'pending' && submittedAt !== null && <WaitingTimeBadge queuedAt={submittedAt} />}
        {state === 'live' && listing.featured && <Badge label="Featured" tone="gold" icon={Star} />}
      </Row>
      <Column gap={2}>
        <Text role="heading" selectable variant="title2">
          {listing.title}
        </Text>
        <Text color="textSecondary">
          {formatHandle(seller.handle)} · {formatCents(totalPriceCents)} {currency}
        </Text>
      </Column>
      {state === 'live' && <SoldProgress listing={listing} />}
    </Column>
  );
};

const styles = StyleSheet.create({
  gallery: { marginHorizontal: -GUTTER, marginTop: -GUTTER, marginBottom: 4 },
});
