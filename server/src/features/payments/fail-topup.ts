import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { topups } from '../../db/schema/payments.js';
import { walletTxns } from '../../db/schema/wallet.js';
import type { TopupRecord } from './find-topup.js';
import { updateTopup } from './update-topup.js';

const FAILURE_MESSAGES = {
  declined: 'The payment was declined.',
  cancelled: 'The payment was cancelled.',
  expired: 'The payment was not completed in time.',
};

type FailureStage = keyof typeof FAILURE_MESSAGES;

export async function failTopup(
  tx: Transaction,
  topupId: string,
  stage: FailureStage,
  providerReason: string | null = null,
): Promise<void> {
  await tx
    .update(walletTxns)
    .set({ status: 'failed', failureMessage: providerReason ?? FAILURE_MESSAGES[stage] })
    .where(eq(walletTxns.id, topupId));
  await tx.update(topups).set({ stage, reconcileDueAt: null }).where(eq(topups.id, topupId));
}

/** Does nothing once a capture has been requested, because the member may have been charged. */
export function failUnapprovedTopup(
  db: Database,
  topup: TopupRecord,
  failureStage: FailureStage,
): Promise<void> {
  return updateTopup(db, topup, async (tx, { id, stage }) => {
    if (stage === 'awaiting_approval') {
      await failTopup(tx, id, failureStage);
    }
  });
}
