import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import { runIdempotentTransaction, type IdempotencyKey } from '../../db/idempotency.js';
import { topups } from '../../db/schema/payments.js';
import { walletTxns } from '../../db/schema/wallet.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { ApiError } from '../../http/errors.js';
import { assertCanSpend } from '../accounts/restrictions.js';
import { assertWithinTopupLimit } from '../protection/topup-limit.js';
import { lockOpenWallet } from '../wallet/lock-wallets.js';
import { findTopup, type TopupRecord } from './find-topup.js';
import { computeReconcileDueAt } from './reconcile-delay.js';
import type { Topup, TopupInput } from './schemas.js';

interface TopupRequest extends TopupInput {
  user: SessionUser;
  idempotencyKey?: IdempotencyKey;
}

export async function createTopup(
  dependencies: Dependencies,
  { user, amount, method, idempotencyKey }: TopupRequest,
): Promise<Topup> {
  const { db, clock } = dependencies;
  const { topupId } = await runIdempotentTransaction(db, idempotencyKey, async tx => {
    await lockOpenWallet(tx, user.id);
    const now = clock.getCurrentTime();
    assertCanSpend(user, now);
    await assertWithinTopupLimit(tx, { userId: user.id, amountCents: amount, now });

    const id = randomUUID();
    await tx.insert(walletTxns).values({
      id,
      userId: user.id,
      type: 'topup',
      status: 'pending',
      amountCents: amount,
      refId: id,
      createdAt: now,
    });
    await tx.insert(topups).values({ id, method, reconcileDueAt: computeReconcileDueAt(now, now) });
    return { topupId: id };
  });

  const topup = await findTopup(db, topupId);
  if (topup.status === 'pending' && topup.providerOrderId === null) {
    await createProviderOrder(dependencies, topup);
  }
  return findTopup(db, topupId);
}

async function createProviderOrder(
  { db, paymentProvider, config, logger }: Dependencies,
  { id, amountCents, currency, method }: TopupRecord,
): Promise<void> {
  const topupUrl = `${config.PUBLIC_URL}/payments/topups/${id}`;
  const order = await paymentProvider
    .createOrder({
      topupId: id,
      amountCents,
      currency,
      method,
      returnUrl: `${topupUrl}/return`,
      cancelUrl: `${topupUrl}/cancel`,
    })
    .catch((error: unknown) => {
      logger.error({ err: error, topupId: id }, 'Payment order creation failed');
      throw new ApiError(
        502,
        'payment_provider_unavailable',
        "We couldn't reach the payment provider. You were not charged.",
      );
    });
  await db
    .update(topups)
    .set(order)
    .where(and(eq(topups.id, id), isNull(topups.providerOrderId)));
}
