import type { ListingRow } from '../../db/schema/listings.js';
import { InvalidInputError } from '../../http/errors.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../utils/time.js';
import type { ListingInput } from './input-schemas.js';

const MIN_HOURS_BEFORE_EVENT = 72;

export function assertEventCategory({ category, eventStartsAt }: ListingInput): void {
  if (eventStartsAt && category !== 'tickets' && category !== 'experiences') {
    throw new InvalidInputError({
      eventStartsAt: 'Only tickets and experiences have an event date.',
    });
  }
}

export function computeEndsAt(listing: ListingRow, liveAt: Date): Date {
  return addMilliseconds(liveAt, listing.durationDays * DAY_MS);
}

export function assertEndsBeforeEvent(listing: ListingRow, now: Date): void {
  const earliestEventTime = addMilliseconds(
    computeEndsAt(listing, now),
    MIN_HOURS_BEFORE_EVENT * HOUR_MS,
  );
  if (listing.eventStartsAt !== null && listing.eventStartsAt < earliestEventTime) {
    throw new InvalidInputError({
      eventStartsAt: `The listing must end at least ${MIN_HOURS_BEFORE_EVENT} hours before the event.`,
    });
  }
}
