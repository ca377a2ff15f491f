import { and, eq, isNotNull } from 'drizzle-orm';
import { listings, type ListingRow } from '../../db/schema/listings.js';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';

/** Every filled listing has a `drawDueAt`; naming it lets PostgreSQL use that column's index. */
export const isDrawFailing = and(
  isNotNull(listings.drawDueAt),
  eq(listings.state, 'filled'),
  isNotNull(listings.drawFailedAt),
);

export function computeCancellableAt(drawFailedAt: Date): Date {
  return addMilliseconds(drawFailedAt, DAY_MS);
}

export function canCancelFailingDraw(
  { drawFailedAt }: Pick<ListingRow, 'drawFailedAt'>,
  now: Date,
): boolean {
  return drawFailedAt !== null && now >= computeCancellableAt(drawFailedAt);
}
