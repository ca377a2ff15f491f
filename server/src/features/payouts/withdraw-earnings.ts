import { and, eq, isNotNull } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { runIdempotentTransaction, type IdempotencyKey } from '../../db/idempotency.js';
import { payouts } from '../../db/schema/payouts.js';
import type { WalletRow } from '../../db/schema/wallet.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { ApiError } from '../../http/errors.js';
import { formatCents } from '../../utils/format.js';
import { assertNotSuspended } from '../accounts/restrictions.js';
import { computeWithdrawableCents } from '../wallet/get-wallet.js';
import { getTransaction } from '../wallet/list-transactions.js';
import { lockOpenWallet } from '../wallet/lock-wallets.js';
import type { WalletTransaction } from '../wallet/schemas.js';
import { createPayout } from './create-payout.js';

interface WithdrawalRequest {
  user: SessionUser;
  amountCents: number;
  idempotencyKey?: IdempotencyKey;
}

export async function withdrawEarnings(
  { db, clock }: Dependencies,
  { user, amountCents, idempotencyKey }: WithdrawalRequest,
): Promise<WalletTransaction> {
  const result = await runIdempotentTransaction(db, idempotencyKey, async tx => {
    const wallet = await lockOpenWallet(tx, user.id);
    assertNotSuspended(user);
    assertWithdrawable(wallet, amountCents);
    if (wallet.payoutEmail === null) {
      throw new ApiError(409, 'payout_method_required', 'Add your PayPal email first.');
    }

    const payoutId = await createPayout(tx, {
      wallet,
      kind: 'withdrawal',
      amountCents,
      requiresReview: !(await hasReleasedPayout(tx, user.id, wallet.payoutEmail)),
      now: clock.getCurrentTime(),
    });
    return { payoutId };
  });
  return getTransaction(db, result.payoutId);
}

function assertWithdrawable(wallet: WalletRow, amountCents: number): void {
  if (wallet.balanceCents < 0) {
    throw new ApiError(
      402,
      'negative_balance',
      'Withdrawals are paused while your balance is below zero.',
    );
  }
  const withdrawableCents = computeWithdrawableCents(wallet);
  if (amountCents > withdrawableCents) {
    const message = `Only earnings can be withdrawn. You have ${formatCents(withdrawableCents)} available.`;
    throw new ApiError(402, 'insufficient_earnings', message, { amount: message });
  }
}

async function hasReleasedPayout(tx: Transaction, userId: string, email: string): Promise<boolean> {
  const releasedPayouts = await tx
    .select({ id: payouts.id })
    .from(payouts)
    .where(and(eq(payouts.userId, userId), eq(payouts.email, email), isNotNull(payouts.releasedAt)))
    .limit(1);
  return releasedPayouts.length > 0;
}
