import { runTransaction, type Transaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { lockListing } from '../listings/find-listing.js';
import { scheduleNextDeadline } from './deadlines.js';
import { findOrderRecord, type OrderRecord } from './order-records.js';

/**
 * Runs `change` in one transaction under the exclusive lock of the order's listing, then schedules
 * the order's next deadline. Every change to an existing order goes through it.
 */
export function changeOrder(
  { db, clock }: Dependencies,
  orderId: string,
  change: (tx: Transaction, record: OrderRecord, now: Date) => Promise<void>,
): Promise<void> {
  return runTransaction(db, async tx => {
    const { listing } = await findOrderRecord(tx, orderId);
    await lockListing(tx, listing.id, 'exclusive');
    // Read again, to include what the previous lock holder committed.
    await change(tx, await findOrderRecord(tx, orderId), clock.getCurrentTime());
    await scheduleNextDeadline(tx, await findOrderRecord(tx, orderId));
  });
}
