import { eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { disputes } from '../../db/schema/disputes.js';
import { listings } from '../../db/schema/listings.js';
import { isDrawFailing } from '../draws/failing-draws.js';
import { countPayoutsAwaitingReview } from '../payouts/payout-queue.js';
import type { QueueCounts } from './schemas.js';

export async function countQueues(db: Queryable): Promise<QueueCounts> {
  return {
    listingCount: await db.$count(listings, eq(listings.state, 'pending')),
    payoutCount: await countPayoutsAwaitingReview(db),
    disputeCount: await db.$count(disputes, isNull(disputes.resolvedAt)),
    failingDrawCount: await db.$count(listings, isDrawFailing),
  };
}
