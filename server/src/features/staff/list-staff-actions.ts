import { desc, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../db/database.js';
import { users } from '../../db/schema/accounts.js';
import { listings } from '../../db/schema/listings.js';
import { orders } from '../../db/schema/orders.js';
import { staffActions } from '../../db/schema/staff-actions.js';
import { walletTxns } from '../../db/schema/wallet.js';
import { fetchPage, type Page } from '../../http/pagination.js';
import type { StaffAction } from './schemas.js';

const actors = alias(users, 'actors');

export function listStaffActions(db: Queryable, page: number): Promise<Page<StaffAction>> {
  const { id, type, subjectId, reason, createdAt } = staffActions;
  const query = db
    .select({
      id,
      type,
      subjectId,
      reason,
      createdAt,
      actor: { id: actors.id, handle: actors.handle },
      listingTitle: listings.title,
      member: { id: users.id, handle: users.handle },
    })
    .from(staffActions)
    .innerJoin(actors, eq(actors.id, staffActions.actorId))
    // An order is described by its listing, and a payout by its member.
    .leftJoin(orders, eq(orders.id, subjectId))
    .leftJoin(walletTxns, eq(walletTxns.id, subjectId))
    .leftJoin(listings, eq(listings.id, sql`coalesce(${orders.listingId}, ${subjectId})`))
    .leftJoin(users, eq(users.id, sql`coalesce(${walletTxns.userId}, ${subjectId})`))
    .orderBy(desc(staffActions.sequence));
  return fetchPage(query, page);
}
