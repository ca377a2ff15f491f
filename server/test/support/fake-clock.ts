import type { Clock } from '../../src/providers/clock.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/time.js';

/** Changes only when a test sets or advances it. */
export class FakeClock implements Clock {
  private timeMs = Date.parse('2027-01-10T12:00:00Z');

  getCurrentTime() {
    return new Date(this.timeMs);
  }

  setTime(isoTime: string) {
    this.timeMs = Date.parse(isoTime);
  }

  advanceMilliseconds(durationMs: number) {
    this.timeMs += durationMs;
  }

  advanceMinutes(minuteCount: number) {
    this.advanceMilliseconds(minuteCount * MINUTE_MS);
  }

  advanceHours(hourCount: number) {
    this.advanceMilliseconds(hourCount * HOUR_MS);
  }

  advanceDays(dayCount: number) {
    this.advanceMilliseconds(dayCount * DAY_MS);
  }
}
