import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database.js';
import { rateLimits } from '../db/schema/requests.js';
import { formatCount } from '../utils/format.js';
import { computeSha256Hex } from '../utils/hash.js';
import { MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { ApiError } from './errors.js';

export interface RateLimit {
  /** What is counted, in the singular and in the member's words: "sign-in attempt". */
  actionName: string;
  maxCount: number;
  windowMs: number;
  /** Whose actions are counted. Only its hash is stored. */
  subjectKey: string;
}

/** Counts one action in PostgreSQL, so all instances share the count, and throws 429 above the limit. */
export async function consumeRateLimit(db: Database, limit: RateLimit): Promise<void> {
  try {
    await createLimiter(db, limit).consume(computeSha256Hex(limit.subjectKey));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const allowance = `${formatCount(limit.maxCount, limit.actionName)} in ${formatMinutes(limit.windowMs)}`;
    const delay = formatMinutes(rejection.msBeforeNext);
    throw new ApiError(429, 'rate_limited', `The limit is ${allowance}. Try again in ${delay}.`);
  }
}

export async function resetRateLimit(db: Database, limit: RateLimit): Promise<void> {
  await createLimiter(db, limit).delete(computeSha256Hex(limit.subjectKey));
}

function createLimiter(db: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.actionName,
    points: limit.maxCount,
    duration: limit.windowMs / SECOND_MS,
  });
}

function formatMinutes(durationMs: number): string {
  return formatCount(Math.ceil(durationMs / MINUTE_MS), 'minute');
}
