import type { ListingRow } from '../../db/schema/listings.js';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';

export function canCancelFailingDraw(
  { drawFailedAt }: Pick<ListingRow, 'drawFailedAt'>,
  now: Date,
): boolean {
  return drawFailedAt !== null && now >= addMilliseconds(drawFailedAt, DAY_MS);
}
