import Clock from 'lucide-react-native/icons/clock';
import type { JSX } from 'react';
import type { Tone } from '../../config/theme';
import { useTimeLeft } from '../../hooks/useTimeLeft';
import { Badge } from '../common';

interface TimeLeftBadgeProps {
  endsAt: string;
  /** Applies outside the final hour. */
  tone?: Tone;
}

export const TimeLeftBadge = ({ endsAt, tone = 'surface' }: TimeLeftBadgeProps): JSX.Element => {
  const { text, isFinalHour } = useTimeLeft(endsAt);
  return <Badge icon={Clock} label={text ?? 'Ended'} tone={isFinalHour ? 'urgent' : tone} />;
};
