import { formatDuration, HOUR_MS } from '../utils/time';
import { useServerTime } from './useServerTime';

interface TimeLeft {
  /** "2d 4h". Null without `endsAt`, and once it has passed. */
  text: string | null;
  isFinalHour: boolean;
}

export function useTimeLeft(endsAt: string | null): TimeLeft {
  const endsAtMs = endsAt === null ? 0 : Date.parse(endsAt);
  const text = useServerTime(nowMs => (nowMs < endsAtMs ? formatDuration(endsAtMs - nowMs) : null));
  const isFinalHour = useServerTime(nowMs => nowMs < endsAtMs && endsAtMs - nowMs < HOUR_MS);
  return { text, isFinalHour };
}
