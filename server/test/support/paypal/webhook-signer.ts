import { createHmac, randomBytes } from 'node:crypto';
import { createId, type Reply } from './replies.js';

export const WEBHOOK_ID = 'TESTWEBHOOK1';

interface SignedWebhook {
  headers: Record<string, string>;
  rawBody: string;
}

interface VerificationRequestBody {
  transmission_id: string;
  transmission_sig: string;
  webhook_id: string;
}

const signingKey = randomBytes(32);

export function createWebhook(eventType: string, resource: object): SignedWebhook {
  const transmissionId = `T${createId()}`;
  const time = new Date().toISOString();
  const event = { id: `WH-${createId()}`, create_time: time, event_type: eventType, resource };
  // Indented, so that a receiver that serialises the event again fails verification.
  const rawBody = JSON.stringify(event, null, 2);
  const headers = {
    'content-type': 'application/json',
    'paypal-auth-algo': 'SHA256withRSA',
    'paypal-cert-url': 'https://paypal.test/certificate',
    'paypal-transmission-id': transmissionId,
    'paypal-transmission-sig': computeSignature(transmissionId, WEBHOOK_ID, rawBody),
    'paypal-transmission-time': time,
  };
  return { headers, rawBody };
}

export function handleVerifyWebhook(rawBody: string): Reply {
  const request = JSON.parse(rawBody) as VerificationRequestBody;
  const rawEvent = /"webhook_event":(.*)\}$/s.exec(rawBody)?.[1] ?? '';
  const signature = computeSignature(request.transmission_id, request.webhook_id, rawEvent);
  const isValid = signature === request.transmission_sig;
  return { status: 200, body: { verification_status: isValid ? 'SUCCESS' : 'FAILURE' } };
}

function computeSignature(transmissionId: string, webhookId: string, rawEvent: string): string {
  return createHmac('sha256', signingKey)
    .update(`${transmissionId}|${webhookId}|${rawEvent}`)
    .digest('hex');
}
