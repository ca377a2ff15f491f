import type { Clock } from '../clock.js';
import type {
  PaymentOrder,
  PaymentOrderRequest,
  PaymentProvider,
  PaymentState,
  PayoutRequest,
  PayoutState,
  PayoutSubmission,
  WebhookEvent,
  WebhookRequest,
} from '../payment-provider.js';
import { captureOrder, createOrder, getPaymentState } from './orders.js';
import { getPayoutState, sendPayout } from './payouts.js';
import { PayPalClient } from './paypal-client.js';
import type { PayPalSettings } from './settings.js';
import { verifyWebhook } from './webhooks.js';

/** PayPal's Orders v2, Payouts v1 and webhook APIs. */
export class PayPalProvider implements PaymentProvider {
  private readonly client: PayPalClient;
  private readonly webhookId: string;

  constructor(settings: PayPalSettings, clock: Clock) {
    this.client = new PayPalClient(settings, clock);
    this.webhookId = settings.PAYPAL_WEBHOOK_ID;
  }

  createOrder(request: PaymentOrderRequest): Promise<PaymentOrder> {
    return createOrder(this.client, request);
  }

  getPaymentState(providerOrderId: string): Promise<PaymentState> {
    return getPaymentState(this.client, providerOrderId);
  }

  captureOrder(providerOrderId: string): Promise<PaymentState> {
    return captureOrder(this.client, providerOrderId);
  }

  sendPayout(request: PayoutRequest): Promise<PayoutSubmission> {
    return sendPayout(this.client, request);
  }

  getPayoutState(providerPayoutId: string): Promise<PayoutState> {
    return getPayoutState(this.client, providerPayoutId);
  }

  verifyWebhook(request: WebhookRequest): Promise<WebhookEvent | null> {
    return verifyWebhook(this.client, this.webhookId, request);
  }
}
