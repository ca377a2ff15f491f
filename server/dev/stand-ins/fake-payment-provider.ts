import type {
  PaymentOrder,
  PaymentOrderRequest,
  PaymentProvider,
  PaymentState,
} from '../../src/providers/payment-provider.js';

export const APPROVED_CARD_NUMBER = '4242424242424242';
export const DECLINED_CARD_NUMBER = '4000000000000002';

interface FakeOrder {
  request: PaymentOrderRequest;
  state: PaymentState;
  cardNumber?: string;
}

/** Keeps its orders in memory, and approves or declines by test card. */
export class FakePaymentProvider implements PaymentProvider {
  readonly orders = new Map<string, FakeOrder>();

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
      order.state =
        order.cardNumber === APPROVED_CARD_NUMBER
          ? { status: 'captured', captureId: `capture-${providerOrderId}`, amountCents, currency }
          : { status: 'declined', reason: 'Your card was declined.' };
    }
    return this.getPaymentState(providerOrderId);
  }
}
