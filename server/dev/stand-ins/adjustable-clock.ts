import type { Clock } from '../../src/providers/clock.js';

/** Runs at the speed of the system clock, with an offset. */
export class AdjustableClock implements Clock {
  offsetMs = 0;

  getCurrentTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }
}
