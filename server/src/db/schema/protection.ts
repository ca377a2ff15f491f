import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { cents, timestamptz } from './columns.js';

/** A null amount means no limit. Changed only under the member's wallet lock. */
export const topupLimits = pgTable('topup_limits', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  limitCents: cents(),
  /** Replaces `limitCents` from `pendingEffectiveAt`. Readers compare the time; no job applies it. */
  pendingLimitCents: cents(),
  pendingEffectiveAt: timestamptz(),
});
