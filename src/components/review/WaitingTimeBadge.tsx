import Clock from 'lucide-react-native/icons/clock';
import type { JSX } from 'react';
import { useServerTime } from '../../hooks/useServerTime';
import { DAY_MS, formatDuration } from '../../utils/time';
import { Badge } from '../common';

/** How long an item has been in a staff queue. It turns red after a day. */
export const WaitingTimeBadge = ({ queuedAt }: { queuedAt: string }): JSX.Element => {
  const queuedAtMs = Date.parse(queuedAt);
  const waitingTime = useServerTime(nowMs => formatDuration(nowMs - queuedAtMs));
  const isOverdue = useServerTime(nowMs => nowMs - queuedAtMs >= DAY_MS);
  return (
    <Badge label={`Waiting ${waitingTime}`} icon={Clock} tone={isOverdue ? 'danger' : 'accent'} />
  );
};
