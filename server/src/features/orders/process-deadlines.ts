import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { orders } from '../../db/schema/orders.js';
import type { Dependencies } from '../../dependencies.js';
import { processDueRows } from '../../jobs/process-due-rows.js';
import { formatCount } from '../../utils/format.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/time.js';
import { cancelOrder } from './cancel-order.js';
import { changeOrder } from './change-order.js';
import { computeDeadlines, hasPassed } from './deadlines.js';
import { deliverAutomatically } from './deliver-order.js';
import { notifyParties } from './notify-parties.js';
import type { OrderRecord } from './order-records.js';
import { releaseEarnings } from './release-earnings.js';
import { getAddressNoun } from './shipping-region.js';

export function processOrderDeadlines(dependencies: Dependencies): Promise<number> {
  return processDueRows(dependencies, {
    dueAtColumn: orders.deadlineDueAt,
    retryDelayMs: MINUTE_MS,
    processRow: orderId => changeOrder(dependencies, orderId, applyDueDeadline),
  });
}

/** When several deadlines have passed, applies only the last, which supersedes the others. */
async function applyDueDeadline(tx: Transaction, record: OrderRecord, now: Date): Promise<void> {
  const { autoDeliversAt, releasesAt, cancelsAt, remindsAt } = computeDeadlines(record);
  if (hasPassed(autoDeliversAt, now)) {
    await deliverAutomatically(tx, record, now);
  } else if (hasPassed(releasesAt, now)) {
    await releaseEarnings(tx, record, now);
  } else if (hasPassed(cancelsAt, now)) {
    const cancelReason = record.order.addressProvidedAt ? 'not_shipped' : 'no_address';
    await cancelOrder(tx, record, cancelReason, now);
  } else if (cancelsAt && hasPassed(remindsAt, now)) {
    await sendReminder(tx, record, cancelsAt, now);
  }
}

async function sendReminder(
  tx: Transaction,
  { order, listing }: OrderRecord,
  cancelsAt: Date,
  now: Date,
): Promise<void> {
  await tx.update(orders).set({ remindedAt: now }).where(eq(orders.id, order.id));

  const remainingTime = formatDuration(cancelsAt.getTime() - now.getTime());
  const warning = `Otherwise the order is cancelled and refunded in ${remainingTime}.`;
  if (order.addressProvidedAt) {
    const sellerBody = `Please ship "${listing.title}". ${warning}`;
    await notifyParties(tx, order, { kind: 'shipping_reminder', sellerBody, now });
  } else {
    const buyerBody = `Please add a ${getAddressNoun(listing)} for "${listing.title}". ${warning}`;
    await notifyParties(tx, order, { kind: 'address_reminder', buyerBody, now });
  }
}

function formatDuration(durationMs: number): string {
  return durationMs >= 2 * DAY_MS
    ? formatCount(Math.round(durationMs / DAY_MS), 'day')
    : formatCount(Math.ceil(durationMs / HOUR_MS), 'hour');
}
