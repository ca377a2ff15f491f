import { z } from 'zod';
import type { WebhookEvent, WebhookRequest } from '../payment-provider.js';
import type { PayPalClient } from './paypal-client.js';
import { isPayPalError } from './paypal-error.js';
import { convertRefunds, findLink, getLinkedId, refundSchema } from './schemas.js';

const signatureHeadersSchema = z.object({
  'paypal-auth-algo': z.string(),
  'paypal-cert-url': z.string(),
  'paypal-transmission-id': z.string(),
  'paypal-transmission-sig': z.string(),
  'paypal-transmission-time': z.string(),
});
const verificationSchema = z.object({ verification_status: z.string() });
const eventSchema = z.object({ event_type: z.string(), resource: z.looseObject({}) });
const idSchema = z.string();
const batchReferenceSchema = z.object({ payout_batch_id: idSchema });
const relatedIdsSchema = z.object({ related_ids: z.object({ order_id: idSchema }) });
const captureOfOrderSchema = z.object({ supplementary_data: relatedIdsSchema });

type PayPalEvent = z.output<typeof eventSchema>;

export async function verifyWebhook(
  client: PayPalClient,
  webhookId: string,
  request: WebhookRequest,
): Promise<WebhookEvent | null> {
  // Parsed first: only one complete JSON object may be embedded in the verification request.
  const event = parseEvent(request.rawBody);
  const isAuthentic = event !== null && (await verifySignature(client, webhookId, request));
  return isAuthentic ? convertEvent(client, event) : null;
}

function parseEvent(rawBody: string): PayPalEvent | null {
  try {
    return eventSchema.parse(JSON.parse(rawBody));
  } catch {
    return null;
  }
}

async function verifySignature(
  client: PayPalClient,
  webhookId: string,
  { headers, rawBody }: WebhookRequest,
): Promise<boolean> {
  const signatureHeaders = signatureHeadersSchema.safeParse(headers).data;
  if (!signatureHeaders) {
    return false;
  }
  const fieldsJson = JSON.stringify({
    auth_algo: signatureHeaders['paypal-auth-algo'],
    cert_url: signatureHeaders['paypal-cert-url'],
    transmission_id: signatureHeaders['paypal-transmission-id'],
    transmission_sig: signatureHeaders['paypal-transmission-sig'],
    transmission_time: signatureHeaders['paypal-transmission-time'],
    webhook_id: webhookId,
  });
  try {
    const body = await client.sendRequest('/v1/notifications/verify-webhook-signature', {
      method: 'POST',
      // `rawBody` is embedded as text, because the signature covers its exact bytes.
      body: `${fieldsJson.slice(0, -1)},"webhook_event":${rawBody}}`,
    });
    return verificationSchema.parse(body).verification_status === 'SUCCESS';
  } catch (error) {
    if (isPayPalError(error, 400)) {
      return false;
    }
    throw error;
  }
}

async function convertEvent(
  client: PayPalClient,
  { event_type: eventType, resource }: PayPalEvent,
): Promise<WebhookEvent> {
  if (
    eventType === 'CHECKOUT.ORDER.APPROVED' ||
    eventType === 'CHECKOUT.PAYMENT-APPROVAL.REVERSED'
  ) {
    const providerOrderId = idSchema.parse(resource.order_id ?? resource.id);
    return { type: 'payment_changed', providerOrderId, reversals: [] };
  }
  if (eventType === 'PAYMENT.CAPTURE.REFUNDED' || eventType === 'PAYMENT.CAPTURE.REVERSED') {
    const refund = refundSchema.parse(resource);
    const captureUrl = z.url().parse(findLink(refund.links, 'up'));
    return convertCaptureEvent(client, getLinkedId(captureUrl), [refund]);
  }
  if (eventType.startsWith('PAYMENT.CAPTURE.')) {
    return convertCaptureEvent(client, idSchema.parse(resource.id), []);
  }
  if (eventType.startsWith('PAYMENT.PAYOUTS')) {
    const batch = batchReferenceSchema.parse(resource.batch_header ?? resource);
    return { type: 'payout_changed', providerPayoutId: batch.payout_batch_id };
  }
  return { type: 'irrelevant' };
}

/** Asks PayPal for the capture's order, since the response that named the capture may be lost. */
async function convertCaptureEvent(
  client: PayPalClient,
  captureId: string,
  refunds: z.output<typeof refundSchema>[],
): Promise<WebhookEvent> {
  const body = await client.sendRequest(`/v2/payments/captures/${captureId}`);
  const capture = captureOfOrderSchema.safeParse(body).data;
  if (!capture) {
    return { type: 'irrelevant' };
  }
  const providerOrderId = capture.supplementary_data.related_ids.order_id;
  return { type: 'payment_changed', providerOrderId, reversals: convertRefunds(refunds) };
}
