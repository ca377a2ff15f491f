import type { PayoutRow } from '../../db/schema/payouts.js';

export const OWN_PAYOUT_MESSAGE = 'Another reviewer has to decide on your own payout.';

interface ReleaseConditions extends Pick<PayoutRow, 'email'> {
  balanceCents: number;
  closedAt: Date | null;
  suspensionReason: string | null;
}

/** Returns why no reviewer can release the payout now, or null. */
export function findReleaseBlocker(conditions: ReleaseConditions): string | null {
  if (conditions.balanceCents < 0) {
    return "This member's balance is below zero after a reversed payment.";
  }
  // A deleted account cannot be reinstated, so its suspension would hold the money forever.
  if (conditions.suspensionReason !== null && conditions.closedAt === null) {
    return 'This member is suspended.';
  }
  if (conditions.email === null) {
    return 'This money arrived after the destination was erased. Refund it in PayPal.';
  }
  return null;
}
