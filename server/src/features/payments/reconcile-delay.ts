import { addMilliseconds, HOUR_MS, SECOND_MS } from '../../utils/time.js';

const MIN_DELAY_MS = 15 * SECOND_MS;
const MAX_DELAY_MS = HOUR_MS;
const DELAY_TO_AGE_RATIO = 0.25;

/** Exponential back-off without a counter: the delay grows with the time since `startedAt`. */
export function computeReconcileDueAt(startedAt: Date, now: Date): Date {
  const delayMs = (now.getTime() - startedAt.getTime()) * DELAY_TO_AGE_RATIO;
  return addMilliseconds(now, Math.min(Math.max(delayMs, MIN_DELAY_MS), MAX_DELAY_MS));
}
