import { and, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../db/database.js';
import { passwordResets, users } from '../../db/schema/accounts.js';
import { disputes } from '../../db/schema/disputes.js';
import { listings } from '../../db/schema/listings.js';
import { notifications } from '../../db/schema/notifications.js';
import { orders } from '../../db/schema/orders.js';
import { payouts } from '../../db/schema/payouts.js';
import { topupLimits } from '../../db/schema/protection.js';
import { ratings } from '../../db/schema/ratings.js';
import { watches } from '../../db/schema/watches.js';
import { deleteUserSessions } from '../accounts/sessions.js';
import { schedulePhotoDeletion } from '../media/delete-photos.js';
import { eraseStaffReasons } from '../staff-actions/erase-staff-reasons.js';
import { matchOwnOrders } from './get-deletion-preview.js';

interface Erasure {
  userId: string;
  emailHash: string;
  now: Date;
}

/**
 * Also erases free text that others wrote about the member, since it can name them. The app's
 * privacy notice lists what is erased and what stays: change the two together.
 */
export async function erasePersonalData(
  tx: Transaction,
  { userId, emailHash, now }: Erasure,
): Promise<void> {
  await anonymizeUser(tx, userId, now);
  await anonymizeOrders(tx, userId);
  await anonymizeStaffActions(tx, userId);
  await anonymizeListings(tx, userId);
  await schedulePhotoDeletion(tx, userId, now);

  await deleteUserSessions(tx, userId);
  await tx.delete(passwordResets).where(eq(passwordResets.emailHash, emailHash));
  await tx.delete(topupLimits).where(eq(topupLimits.userId, userId));
  await tx.delete(watches).where(eq(watches.userId, userId));
  // After the watches, whose deletion waits for an alert that is being stored.
  await tx.delete(notifications).where(eq(notifications.userId, userId));
}

async function anonymizeUser(tx: Transaction, userId: string, now: Date): Promise<void> {
  const isMember = eq(users.id, userId);
  await tx
    .update(users)
    .set({
      email: null,
      passwordHash: null,
      dob: null,
      handle: null,
      address: null,
      isReviewer: false,
      isEmailEnabled: false,
      deletedAt: now,
    })
    .where(isMember);
  await tx
    .update(users)
    .set({ suspensionReason: 'Suspended before the account was deleted.' })
    .where(and(isMember, isNotNull(users.suspensionReason)));
}

async function anonymizeOrders(tx: Transaction, userId: string): Promise<void> {
  const isOwnOrder = matchOwnOrders(userId);
  // In id order, because the other party's deletion changes the same rows.
  await tx
    .select({ id: orders.id })
    .from(orders)
    .where(isOwnOrder)
    .orderBy(orders.id)
    .for('no key update');
  await tx
    .update(orders)
    .set({ address: null, deliveryEmail: null })
    .where(eq(orders.buyerId, userId));
  await tx.update(orders).set({ trackingNo: null }).where(isOwnOrder);

  const orderIds = tx.select({ id: orders.id }).from(orders).where(isOwnOrder);
  await tx
    .update(disputes)
    .set({ description: null, decisionReason: null })
    .where(inArray(disputes.orderId, orderIds));
  await tx.update(ratings).set({ comment: null }).where(inArray(ratings.orderId, orderIds));
}

async function anonymizeStaffActions(tx: Transaction, userId: string): Promise<void> {
  const subjectIds = unionAll(
    tx.select({ id: users.id }).from(users).where(eq(users.id, userId)),
    tx.select({ id: listings.id }).from(listings).where(eq(listings.sellerId, userId)),
    tx.select({ id: orders.id }).from(orders).where(matchOwnOrders(userId)),
    tx.select({ id: payouts.id }).from(payouts).where(eq(payouts.userId, userId)),
  );
  await eraseStaffReasons(tx, subjectIds);
}

/** Listings that went live stay, with their titles, in their buyers' histories and certificates. */
async function anonymizeListings(tx: Transaction, sellerId: string): Promise<void> {
  const isOwnListing = eq(listings.sellerId, sellerId);
  await tx.delete(listings).where(and(isOwnListing, isNull(listings.liveAt)));
  await tx
    .update(listings)
    .set({
      description: '',
      photoUrls: [],
      // The reason why a filled listing was never drawn stays public.
      cancelReason: sql`case when ${isNotNull(listings.filledAt)} then ${listings.cancelReason} end`,
    })
    .where(isOwnListing);
}
