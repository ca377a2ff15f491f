import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { JSX } from 'react';
import type { ReviewQueueItem } from '../../types/api';
import { formatCents } from '../../utils/money';
import { formatHandle } from '../../utils/text';
import { Badge, Card, Icon, Row, Touchable } from '../common';
import { ListingRow } from '../listings/ListingRow';
import { WaitingTimeBadge } from './WaitingTimeBadge';

interface ReviewQueueCardProps {
  listing: ReviewQueueItem;
  onPress: () => void;
}

export const ReviewQueueCard = ({ listing, onPress }: ReviewQueueCardProps): JSX.Element => (
  <Touchable onPress={onPress}>
    <Card>
      <ListingRow
        listing={listing}
        subtitle={`${formatHandle(listing.sellerHandle)} · ${formatCents(listing.totalPriceCents)} ${listing.currency}`}
        trailing={<Icon icon={ChevronRight} color="textSecondary" />}
      >
        <Row gap={6} isWrapping>
          {listing.submittedAt !== null && <WaitingTimeBadge queuedAt={listing.submittedAt} />}
          {listing.isResubmitted && <Badge label="Resubmitted" tone="primary" />}
          {!listing.canDecide && <Badge label="Your listing" />}
        </Row>
      </ListingRow>
    </Card>
  </Touchable>
);
