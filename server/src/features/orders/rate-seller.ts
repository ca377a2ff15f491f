import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { users } from '../../db/schema/accounts.js';
import { ratings } from '../../db/schema/ratings.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { ApiError } from '../../http/errors.js';
import { formatCount } from '../../utils/format.js';
import { lockWallets } from '../wallet/lock-wallets.js';
import { changeOrder } from './change-order.js';
import { getOrder } from './get-order.js';
import { notifyParties } from './notify-parties.js';
import type { OrderRecord } from './order-records.js';
import { assertParty } from './permissions.js';
import type { Order, RatingInput } from './schemas.js';

interface RateSellerInput extends RatingInput {
  buyer: SessionUser;
  orderId: string;
}

export async function rateSeller(
  dependencies: Dependencies,
  { buyer, orderId, ...input }: RateSellerInput,
): Promise<Order> {
  await changeOrder(dependencies, orderId, async (tx, record, now) => {
    assertCanRate(record, buyer);
    await storeRating(tx, record, input, now);
  });
  return getOrder(dependencies, buyer, orderId);
}

function assertCanRate({ order, rating }: OrderRecord, buyer: SessionUser): void {
  assertParty(order, buyer, 'buyer');
  if (order.status !== 'delivered') {
    throw new ApiError(409, 'order_not_delivered', 'You can rate only a delivered order.');
  }
  if (rating) {
    throw new ApiError(409, 'already_rated', "You've already rated this order.");
  }
}

async function storeRating(
  tx: Transaction,
  { order, listing }: OrderRecord,
  { stars, comment }: RatingInput,
  now: Date,
): Promise<void> {
  const { id: orderId, buyerId, sellerId } = order;
  // A delivered order does not block data deletion, which holds the member's wallet lock. With
  // both locks, no comment or notification can be stored after a deletion has removed the others.
  const wallets = await lockWallets(tx, [buyerId, sellerId]);
  const hasDeletedParty = wallets.some(wallet => wallet.closedAt !== null);

  await tx.insert(ratings).values({
    orderId,
    buyerId,
    sellerId,
    stars,
    comment: hasDeletedParty || comment === '' ? null : comment,
    createdAt: now,
  });
  await tx
    .update(users)
    .set({
      ratingSum: sql`${users.ratingSum} + ${stars}`,
      ratingCount: sql`${users.ratingCount} + 1`,
    })
    .where(eq(users.id, sellerId));
  if (!hasDeletedParty) {
    const sellerBody = `The buyer of "${listing.title}" gave you ${formatCount(stars, 'star')}.`;
    await notifyParties(tx, order, { kind: 'rating_received', sellerBody, now });
  }
}
