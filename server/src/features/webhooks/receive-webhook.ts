import { eq } from 'drizzle-orm';
import { topups } from '../../db/schema/payments.js';
import { payouts } from '../../db/schema/payouts.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import type { WebhookEvent, WebhookRequest } from '../../providers/payment-provider.js';
import { settleTopup } from '../payments/settle-topup.js';
import { settlePayout } from '../payouts/settle-payout.js';

/** Succeeds only once the event is applied, because the provider repeats a failed delivery. */
export async function receiveWebhook(
  dependencies: Dependencies,
  request: WebhookRequest,
): Promise<void> {
  function requestRedelivery(error: unknown): never {
    dependencies.logger.error({ err: error }, 'Webhook processing failed');
    throw new ApiError(502, 'webhook_not_processed', 'The event was not applied. Send it again.');
  }

  const event = await dependencies.paymentProvider.verifyWebhook(request).catch(requestRedelivery);
  if (event === null) {
    throw new ApiError(400, 'webhook_not_verified', 'The event has no valid signature.');
  }
  await applyEvent(dependencies, event).catch(requestRedelivery);
}

/** The merchant account can have other business, so an unknown order or payout is no error. */
async function applyEvent(dependencies: Dependencies, event: WebhookEvent): Promise<void> {
  const { db } = dependencies;
  if (event.type === 'payment_changed') {
    const [topup] = await db
      .select({ id: topups.id })
      .from(topups)
      .where(eq(topups.providerOrderId, event.providerOrderId));
    if (topup) {
      await settleTopup(dependencies, topup.id, event.reversals);
    }
  } else if (event.type === 'payout_changed') {
    const [payout] = await db
      .select({ id: payouts.id })
      .from(payouts)
      .where(eq(payouts.providerPayoutId, event.providerPayoutId));
    if (payout) {
      await settlePayout(dependencies, payout.id);
    }
  }
}
