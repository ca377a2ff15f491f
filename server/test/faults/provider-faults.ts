import { createErrorReply } from '../support/paypal/replies.js';
import { createWebhook } from '../support/paypal/webhook-signer.js';
import type { Context } from './context.js';
import { sendRequest } from './requests.js';
import { SeededRandom } from './seeded-random.js';

const PAYPAL_WRITE_OPERATIONS = ['createOrder', 'captureOrder', 'createPayout'];

export function enableProviderFaults({ paypal, randomOrg, history }: Context): void {
  const random = new SeededRandom('providers');

  paypal.chooseFault = operation => {
    if (PAYPAL_WRITE_OPERATIONS.includes(operation) && random.generateBoolean(0.2)) {
      history.recordFault(`lost ${operation} response`);
      return 'disconnect';
    }
    if (random.generateBoolean(0.04)) {
      history.recordFault('PayPal outage');
      return createErrorReply(503, 'SERVICE_UNAVAILABLE');
    }
    if (random.generateBoolean(0.01)) {
      history.recordFault('PayPal timeout');
      return 'timeout';
    }
  };

  randomOrg.selectFault = ({ method }) => {
    if (random.generateBoolean(0.25)) {
      history.recordFault(`lost ${method} response`);
      return 'lose_response';
    }
    if (random.generateBoolean(0.1)) {
      history.recordFault('lost RANDOM.ORG request');
      return 'lose_request';
    }
  };
}

export function disableProviderFaults({ paypal, randomOrg }: Context): void {
  paypal.chooseFault = undefined;
  randomOrg.selectFault = () => undefined;
}

/** Redelivers the event until it is acknowledged, as PayPal does, and sometimes twice at once. */
export async function sendWebhook(context: Context, eventType: string, resource: object) {
  const { headers, rawBody } = createWebhook(eventType, resource);
  const request = { route: 'POST /webhooks/paypal', headers, body: rawBody };
  const deliveries = [sendRequest(context, request)];
  if (context.random.generateBoolean(0.4)) {
    context.history.recordFault('duplicate webhook');
    deliveries.push(sendRequest(context, request));
  }
  const [response] = await Promise.all(deliveries);
  return response;
}

/** For an event whose outcome a reconciliation job also finds. */
export async function sendOrLoseWebhook(context: Context, eventType: string, resource: object) {
  if (context.random.generateBoolean(0.4)) {
    context.history.recordFault('lost webhook');
  } else {
    await sendWebhook(context, eventType, resource);
  }
}
