import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import type { JSX } from 'react';
import { useServerTime } from '../../hooks/useServerTime';
import type { ReviewQueueItem } from '../../types/api';
import { formatCents } from '../../utils/money';
import { formatHandle } from '../../utils/text';
import { DAY_MS, formatDuration } from '../../utils/time';
import { Badge, Card, Icon, Row, Touchable } from '../common';
import { ListingRow } from '../listings/ListingRow';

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
          {listing.submittedAt !== null && <WaitingTimeBadge submittedAt={listing.submittedAt} />}
          {listing.isResubmitted && <Badge label="Resubmitted" tone="primary" />}
          {!listing.canDecide && <Badge label="Your listing" />}
        </Row>
      </ListingRow>
    </Card>
  </Touchable>
);

export const WaitingTimeBadge = ({ submittedAt }: { submittedAt: string }): JSX.Element => {
  const submittedAtMs = Date.parse(submittedAt);
  const waitingTime = useServerTime(nowMs => formatDuration(nowMs - submittedAtMs));
  const isOverdue = useServerTime(nowMs => nowMs - submittedAtMs >= DAY_MS);
  return (
    <Badge label={`Waiting ${waitingTime}`} icon={Clock} tone={isOverdue ? 'danger' : 'accent'} />
  );
};
