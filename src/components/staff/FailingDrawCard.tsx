import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { useServerTime } from '../../hooks/useServerTime';
import type { FailingDraw } from '../../types/api';
import { formatCents } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { formatDuration } from '../../utils/time';
import { Button, Card, Column, DetailRow, Divider, Notice } from '../common';
import { ListingRow } from '../listings/ListingRow';

interface FailingDrawCardProps {
  draw: FailingDraw;
  onRetry: () => Promise<void>;
  onCancel: () => void;
}

const DrawTimes = ({ draw }: { draw: FailingDraw }): JSX.Element => {
  const nowMs = useServerTime(timeMs => timeMs);
  // Once `cancellableAt` has passed, only a conflict of interest prevents cancelling.
  const needsOtherReviewer =
    useCurrentUser().id === draw.sellerId || nowMs >= Date.parse(draw.cancellableAt);

  const describeDelay = (isoTime: string): string => {
    const delayMs = Date.parse(isoTime) - nowMs;
    return delayMs > 0 ? `In ${formatDuration(delayMs)}` : 'Now';
  };

  return (
    <Column gap={8}>
      <DetailRow
        label="Failing for"
        value={formatDuration(nowMs - Date.parse(draw.firstFailedAt))}
      />
      <DetailRow label="Next automatic retry" value={describeDelay(draw.nextAttemptAt)} />
      {!draw.canCancel && (
        <DetailRow
          label="Can be cancelled"
          value={needsOtherReviewer ? 'By another reviewer' : describeDelay(draw.cancellableAt)}
        />
      )}
    </Column>
  );
};

export const FailingDrawCard = ({ draw, onRetry, onCancel }: FailingDrawCardProps): JSX.Element => {
  const paidAmount = formatCents(draw.spotCount * draw.spotPriceCents);
  return (
    <Card>
      <ListingRow
        listing={draw}
        subtitle={`${formatCount(draw.spotCount, 'spot')} · ${paidAmount} ${draw.currency} paid`}
      />
      <Divider />
      <DrawTimes draw={draw} />
      {draw.failureMessage !== null && (
        <Notice
          tone="accent"
          icon={TriangleAlert}
          title="Last error"
          message={draw.failureMessage}
        />
      )}
      <Button label="Retry now" icon={RefreshCw} isSmall requiresConnection onPress={onRetry} />
      {draw.canCancel && (
        <Button
          label="Cancel and refund"
          variant="dangerOutlined"
          isSmall
          requiresConnection
          onPress={onCancel}
        />
      )}
    </Card>
  );
};
