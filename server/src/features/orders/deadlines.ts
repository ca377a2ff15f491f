import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { orders } from '../../db/schema/orders.js';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';
import type { OrderRecord } from './order-records.js';
import { hasOpenDispute } from './permissions.js';

// Counted from the creation of the order.
const ADDRESS_REMINDER_DAYS = [1, 23];
const ADDRESS_CANCELLATION_DAYS = 30;
// Counted from the time the address is known.
const SHIPPING_REMINDER_DAYS = [5, 7];
const SHIPPING_DAYS = 7;
const SHIPPING_CANCELLATION_DAYS = 14;
// Counted from shipping.
const EARNINGS_RELEASE_DAYS = 14;
const AUTOMATIC_DELIVERY_DAYS = 30;
// Counted back from the start of the event.
const EVENT_REMINDER_DAYS = 2;
const EVENT_CANCELLATION_DAYS = 1;

type DeadlineInput = Pick<OrderRecord, 'order' | 'listing' | 'dispute'>;

/** A deadline is null when it does not apply to the order, or while a dispute is open. */
interface Deadlines {
  remindsAt: Date | null;
  shipBy: Date | null;
  cancelsAt: Date | null;
  releasesAt: Date | null;
  autoDeliversAt: Date | null;
}

const NO_DEADLINES: Deadlines = {
  remindsAt: null,
  shipBy: null,
  cancelsAt: null,
  releasesAt: null,
  autoDeliversAt: null,
};

export function computeDeadlines(input: DeadlineInput): Deadlines {
  const { closedAt, shippedAt, earningsStatus } = input.order;
  if (closedAt !== null || hasOpenDispute(input)) {
    return NO_DEADLINES;
  }
  if (shippedAt === null) {
    return computeUnshippedDeadlines(input);
  }
  return {
    ...NO_DEADLINES,
    releasesAt:
      earningsStatus === 'pending'
        ? addUnpausedDays(input, shippedAt, EARNINGS_RELEASE_DAYS)
        : null,
    autoDeliversAt: addUnpausedDays(input, shippedAt, AUTOMATIC_DELIVERY_DAYS),
  };
}

export async function scheduleNextDeadline(tx: Transaction, input: DeadlineInput): Promise<void> {
  const { remindsAt, cancelsAt, releasesAt, autoDeliversAt } = computeDeadlines(input);
  const deadlineDueAt = findEarliestTime([remindsAt, cancelsAt, releasesAt, autoDeliversAt]);
  await tx.update(orders).set({ deadlineDueAt }).where(eq(orders.id, input.order.id));
}

export function hasPassed(deadline: Date | null, now: Date): boolean {
  return deadline !== null && deadline <= now;
}

function computeUnshippedDeadlines(input: DeadlineInput): Deadlines {
  const { createdAt, addressProvidedAt, remindedAt } = input.order;
  const startsAt = addressProvidedAt ?? createdAt;
  const reminderDays = addressProvidedAt ? SHIPPING_REMINDER_DAYS : ADDRESS_REMINDER_DAYS;
  const cancellationDays = addressProvidedAt
    ? SHIPPING_CANCELLATION_DAYS
    : ADDRESS_CANCELLATION_DAYS;

  const eventCancelsAt = subtractDaysFromEvent(input, EVENT_CANCELLATION_DAYS);
  const unsentReminderTimes = [
    ...reminderDays.map(dayCount => addUnpausedDays(input, startsAt, dayCount)),
    subtractDaysFromEvent(input, EVENT_REMINDER_DAYS),
  ].filter(time => remindedAt === null || !hasPassed(time, remindedAt));
  const shipBy = findEarliestTime([
    addUnpausedDays(input, startsAt, SHIPPING_DAYS),
    eventCancelsAt,
  ]);
  return {
    ...NO_DEADLINES,
    remindsAt: findEarliestTime(unsentReminderTimes),
    shipBy: addressProvidedAt ? shipBy : null,
    cancelsAt: findEarliestTime([
      addUnpausedDays(input, startsAt, cancellationDays),
      eventCancelsAt,
    ]),
  };
}

/** Time after `startsAt` during which a dispute was open does not count. */
function addUnpausedDays({ dispute }: DeadlineInput, startsAt: Date, dayCount: number): Date {
  const deadline = addMilliseconds(startsAt, dayCount * DAY_MS);
  if (!dispute?.resolvedAt || dispute.resolvedAt <= startsAt) {
    return deadline;
  }
  const pauseStartMs = Math.max(startsAt.getTime(), dispute.createdAt.getTime());
  return addMilliseconds(deadline, dispute.resolvedAt.getTime() - pauseStartMs);
}

/** The event does not move, so a dispute does not extend these times. */
function subtractDaysFromEvent({ listing }: DeadlineInput, dayCount: number): Date | null {
  return listing.eventStartsAt && addMilliseconds(listing.eventStartsAt, -dayCount * DAY_MS);
}

function findEarliestTime(times: (Date | null)[]): Date | null {
  const timesMs = times.filter(time => time !== null).map(time => time.getTime());
  return timesMs.length > 0 ? new Date(Math.min(...timesMs)) : null;
}
