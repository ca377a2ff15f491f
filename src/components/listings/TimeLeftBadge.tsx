import Clock from 'lucide-react-native/icons/clock';
import type { JSX } from 'react';
import type { Tone } from '../../config/theme';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDuration, HOUR_MS } from '../../utils/time';
import { Badge } from '../common';

interface TimeLeftBadgeProps {
  endsAt: string;
  /** Applies until the final hour. */
  tone?: Tone;
}

export const TimeLeftBadge = ({ endsAt, tone = 'surface' }: TimeLeftBadgeProps): JSX.Element => {
  const endsAtMs = Date.parse(endsAt);
  const isFinalHour = useServerTime(nowMs => endsAtMs - nowMs < HOUR_MS);
  const label = useServerTime(nowMs =>
    nowMs < endsAtMs ? formatDuration(endsAtMs - nowMs) : 'Ended',
  );
  return <Badge icon={Clock} label={label} tone={isFinalHour ? 'urgent' : tone} />;
};
