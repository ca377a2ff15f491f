import { eq } from 'drizzle-orm';
import { runTransaction, type Database, type Transaction } from '../../db/database.js';
import { topups } from '../../db/schema/payments.js';
import { walletTxns, type WalletRow } from '../../db/schema/wallet.js';
import type { Dependencies } from '../../dependencies.js';
import type { PaymentState } from '../../providers/payment-provider.js';
import { postLedgerEntries } from '../wallet/ledger.js';
import { lockWallet } from '../wallet/lock-wallets.js';
import { findTopup, type TopupRecord } from './find-topup.js';

/** Reads the payment from the provider, captures it once approved, and applies the outcome once. */
export async function settleTopup(dependencies: Dependencies, topupId: string): Promise<void> {
  const { db, paymentProvider } = dependencies;
  const topup = await findTopup(db, topupId);
  if (topup.status !== 'pending' || topup.providerOrderId === null) {
    return;
  }
  let payment = await paymentProvider.getPaymentState(topup.providerOrderId);
  if (payment.status === 'approved' && (await recordCaptureRequest(dependencies, topup))) {
    payment = await paymentProvider.captureOrder(topup.providerOrderId);
  }
  await updatePendingTopup(db, topup, tx => applyPaymentState(tx, topup, payment));
}

/** Fails a top-up that the member left without paying. An approved payment is captured instead. */
export async function cancelTopup(dependencies: Dependencies, topupId: string): Promise<void> {
  await settleTopup(dependencies, topupId);
  await updatePendingTopup(
    dependencies.db,
    await findTopup(dependencies.db, topupId),
    async (tx, topup) => {
      if (topup.captureRequestedAt === null) {
        await failTopup(tx, topupId, 'The payment was cancelled.');
      }
    },
  );
}

/** Runs `update` under the wallet lock, unless the top-up has been settled meanwhile. */
function updatePendingTopup<Result>(
  db: Database,
  { id, userId }: TopupRecord,
  update: (tx: Transaction, topup: TopupRecord, wallet: WalletRow) => Promise<Result>,
): Promise<Result | undefined> {
  return runTransaction(db, async tx => {
    const wallet = await lockWallet(tx, userId);
    const topup = await findTopup(tx, id);
    return topup.status === 'pending' ? update(tx, topup, wallet) : undefined;
  });
}

function recordCaptureRequest(
  { db, clock }: Dependencies,
  topup: TopupRecord,
): Promise<boolean | undefined> {
  return updatePendingTopup(db, topup, async (tx, { id }, wallet) => {
    if (wallet.closedAt !== null) {
      return false;
    }
    await tx
      .update(topups)
      .set({ captureRequestedAt: clock.getCurrentTime() })
      .where(eq(topups.id, id));
    return true;
  });
}

async function applyPaymentState(
  tx: Transaction,
  topup: TopupRecord,
  payment: PaymentState,
): Promise<void> {
  if (payment.status === 'declined') {
    await failTopup(tx, topup.id, payment.reason ?? 'The payment was declined.');
  } else if (payment.status === 'expired') {
    await failTopup(tx, topup.id, 'The payment was not completed in time.');
  } else if (payment.status === 'captured') {
    if (payment.amountCents !== topup.amountCents || payment.currency !== topup.currency) {
      throw new Error(
        `Capture ${payment.captureId} is ${payment.amountCents} ${payment.currency} cents; top-up ${topup.id} expects ${topup.amountCents} ${topup.currency} cents`,
      );
    }
    await postLedgerEntries(tx, [{ ...topup, status: 'done' }]);
    await tx
      .update(topups)
      .set({ captureId: payment.captureId, reconcileDueAt: null })
      .where(eq(topups.id, topup.id));
  }
}

async function failTopup(tx: Transaction, topupId: string, failureMessage: string): Promise<void> {
  await tx
    .update(walletTxns)
    .set({ status: 'failed', failureMessage })
    .where(eq(walletTxns.id, topupId));
  await tx.update(topups).set({ reconcileDueAt: null }).where(eq(topups.id, topupId));
}
