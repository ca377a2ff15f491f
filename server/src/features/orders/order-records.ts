import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../db/database.js';
import { bindParameter, definePreparedQuery } from '../../db/prepared-query.js';
import { users, type UserRow } from '../../db/schema/accounts.js';
import { disputes, type DisputeRow } from '../../db/schema/disputes.js';
import { listings, type ListingRow } from '../../db/schema/listings.js';
import { orders, type OrderRow } from '../../db/schema/orders.js';
import { ratings, type RatingRow } from '../../db/schema/ratings.js';
import { NotFoundError } from '../../http/errors.js';
import type { publicUserColumns } from '../accounts/get-user.js';
import { listingSummaryColumns } from '../listings/listing-summary.js';

const listingColumns = {
  ...listingSummaryColumns,
  shippingRegion: listings.shippingRegion,
  eventStartsAt: listings.eventStartsAt,
};

/** An order with every row that its rules and its response depend on. */
export interface OrderRecord {
  order: OrderRow;
  listing: Pick<ListingRow, keyof typeof listingColumns>;
  buyer: Pick<UserRow, keyof typeof publicUserColumns>;
  seller: Pick<UserRow, keyof typeof publicUserColumns>;
  dispute: DisputeRow | null;
  rating: RatingRow | null;
}

const buyers = alias(users, 'buyers');
const sellers = alias(users, 'sellers');

const orderRecordsQuery = definePreparedQuery('select_order_records', db =>
  db
    .select({
      order: orders,
      listing: listingColumns,
      buyer: {
        id: buyers.id,
        handle: buyers.handle,
        ratingSum: buyers.ratingSum,
        ratingCount: buyers.ratingCount,
        createdAt: buyers.createdAt,
      },
      seller: {
        id: sellers.id,
        handle: sellers.handle,
        ratingSum: sellers.ratingSum,
        ratingCount: sellers.ratingCount,
        createdAt: sellers.createdAt,
      },
      dispute: disputes,
      rating: ratings,
    })
    .from(orders)
    .innerJoin(listings, eq(listings.id, orders.listingId))
    .innerJoin(buyers, eq(buyers.id, orders.buyerId))
    .innerJoin(sellers, eq(sellers.id, orders.sellerId))
    .leftJoin(disputes, eq(disputes.orderId, orders.id))
    .leftJoin(ratings, eq(ratings.orderId, orders.id))
    .where(sql`${orders.id} = any(${bindParameter('orderIds')})`)
    .orderBy(sql`array_position(${bindParameter('orderIds')}, ${orders.id})`),
);

/** Returns the records in the order of `orderIds`. */
export function findOrderRecords(db: Queryable, orderIds: string[]): Promise<OrderRecord[]> {
  return orderRecordsQuery(db).execute({ orderIds });
}

export async function findOrderRecord(db: Queryable, orderId: string): Promise<OrderRecord> {
  const [record] = await findOrderRecords(db, [orderId]);
  if (!record) {
    throw new NotFoundError('order');
  }
  return record;
}
