import dayjs from 'dayjs';

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** "Jan 10, 2027". */
export function formatDate(isoTime: string): string {
  return dayjs(isoTime).format('MMM D, YYYY');
}

/** "Jan 10". */
export function formatMonthDay(isoTime: string): string {
  return dayjs(isoTime).format('MMM D');
}

/** "7:42 PM". */
export function formatTime(isoTime: string): string {
  return dayjs(isoTime).format('h:mm A');
}

export function formatDateTime(isoTime: string): string {
  return `${formatDate(isoTime)}, ${formatTime(isoTime)}`;
}

/** "Jan 10, 2027, 7:42 PM EST", for a time that members compare with the provider's UTC time. */
export function formatZonedDateTime(isoTime: string): string {
  return new Date(isoTime).toLocaleString('en-US', {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
}

/** "Today", "Yesterday" or the date. */
export function formatDay(isoTime: string, nowMs: number): string {
  const today = dayjs(nowMs);
  if (today.isSame(isoTime, 'day')) {
    return 'Today';
  }
  return today.subtract(1, 'day').isSame(isoTime, 'day') ? 'Yesterday' : formatDate(isoTime);
}

/** "2d 4h", "3h", "42m" or "15s", rounded down. */
export function formatDuration(durationMs: number): string {
  if (durationMs >= DAY_MS) {
    const hourCount = Math.floor((durationMs % DAY_MS) / HOUR_MS);
    return `${Math.floor(durationMs / DAY_MS)}d${hourCount > 0 ? ` ${hourCount}h` : ''}`;
  }
  if (durationMs >= HOUR_MS) {
    return `${Math.floor(durationMs / HOUR_MS)}h`;
  }
  if (durationMs >= MINUTE_MS) {
    return `${Math.floor(durationMs / MINUTE_MS)}m`;
  }
  return `${Math.max(0, Math.floor(durationMs / SECOND_MS))}s`;
}
