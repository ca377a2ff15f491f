import type {
  PaymentOrder,
  PaymentOrderRequest,
  PaymentProvider,
  PaymentState,
  PayoutRequest,
  PayoutState,
  PayoutSubmission,
  WebhookEvent,
} from '../../src/providers/payment-provider.js';

export const APPROVED_CARD_NUMBER = '4242424242424242';
export const DECLINED_CARD_NUMBER = '4000000000000002';
export const FAILING_PAYOUT_EMAIL = 'failing-payout@example.com';

interface FakeOrder {
  request: PaymentOrderRequest;
  state: PaymentState;
  cardNumber?: string;
}

interface FakePayout {
  request: PayoutRequest;
  state: PayoutState;
}

/** Keeps its records in memory. Test cards decide payments, and the email decides payouts. */
export class FakePaymentProvider implements PaymentProvider {
  readonly orders = new Map<string, FakeOrder>();
  readonly payouts = new Map<string, FakePayout>();

  constructor(private readonly publicUrl: string) {}

  createOrder(request: PaymentOrderRequest): Promise<PaymentOrder> {
    const providerOrderId = request.topupId;
    if (!this.orders.has(providerOrderId)) {
      this.orders.set(providerOrderId, { request, state: { status: 'awaiting_approval' } });
    }
    return Promise.resolve({
      providerOrderId,
      approvalUrl: `${this.publicUrl}/dev/payments/${providerOrderId}`,
    });
  }

  /** What the payer does on the payment page. */
  approveOrder(providerOrderId: string, cardNumber = APPROVED_CARD_NUMBER): void {
    const order = this.orders.get(providerOrderId);
    if (order?.state.status === 'awaiting_approval') {
      order.state = { status: 'approved' };
      order.cardNumber = cardNumber;
    }
  }

  getPaymentState(providerOrderId: string): Promise<PaymentState> {
    return Promise.resolve(this.orders.get(providerOrderId)?.state ?? { status: 'expired' });
  }

  captureOrder(providerOrderId: string): Promise<PaymentState> {
    const order = this.orders.get(providerOrderId);
    if (order?.state.status === 'approved') {
      const { amountCents, currency } = order.request;
      const captureId = `capture-${providerOrderId}`;
      order.state =
        order.cardNumber === APPROVED_CARD_NUMBER
          ? { status: 'captured', captureId, amountCents, currency, reversals: [] }
          : { status: 'declined', reason: 'Your card was declined.' };
    }
    return this.getPaymentState(providerOrderId);
  }

  sendPayout(request: PayoutRequest): Promise<PayoutSubmission> {
    const providerPayoutId = request.payoutId;
    if (!this.payouts.has(providerPayoutId)) {
      const state: PayoutState =
        request.email === FAILING_PAYOUT_EMAIL
          ? { status: 'failed', reason: "That PayPal account can't receive payments." }
          : { status: 'paid' };
      this.payouts.set(providerPayoutId, { request, state });
    }
    return Promise.resolve({ status: 'accepted', providerPayoutId });
  }

  getPayoutState(providerPayoutId: string): Promise<PayoutState> {
    return Promise.resolve(this.payouts.get(providerPayoutId)?.state ?? { status: 'pending' });
  }

  /** This provider sends no webhooks, so none is authentic. */
  verifyWebhook(): Promise<WebhookEvent | null> {
    return Promise.resolve(null);
  }
}
