import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { disputes, type DisputeOutcome } from '../../db/schema/disputes.js';
import { notifyParties } from './notify-parties.js';
import type { OrderRecord } from './order-records.js';

const OUTCOME_DESCRIPTIONS: Record<DisputeOutcome, string> = {
  dismissed: 'was reviewed and closed. The order continues',
  refunded: 'was reviewed. The order is cancelled and refunded',
  withdrawn: 'is closed, because the order was marked delivered',
};

interface Resolution {
  outcome: DisputeOutcome;
  decisionReason?: string;
  now: Date;
}

export async function closeDispute(
  tx: Transaction,
  { order, listing }: OrderRecord,
  { outcome, decisionReason, now }: Resolution,
): Promise<void> {
  await tx
    .update(disputes)
    .set({ outcome, decisionReason, resolvedAt: now })
    .where(eq(disputes.orderId, order.id));

  const body = `The report about "${listing.title}" ${OUTCOME_DESCRIPTIONS[outcome]}.`;
  await notifyParties(tx, order, {
    kind: 'dispute_resolved',
    buyerBody: body,
    sellerBody: body,
    now,
  });
}
