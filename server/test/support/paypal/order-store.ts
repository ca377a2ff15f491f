import { createId, createIssueReply, createNotFoundReply, type Reply } from './replies.js';

interface Money {
  currency_code: string;
  value: string;
}

interface OrderRequestBody {
  purchase_units: [{ amount: Money; custom_id: string }];
  payment_source: { paypal: { experience_context: { return_url: string } } };
}

interface Capture {
  id: string;
  status: string;
  amount: Money;
  processor_response?: { response_code: string };
}

interface Refund {
  id: string;
  status: string;
  amount: Money;
  links: object[];
}

interface Order {
  id: string;
  topupId: string;
  status: string;
  amount: Money;
  returnUrl: string;
  /** What a capture request produces. It is visible once `status` is COMPLETED. */
  capture: Capture;
  captureRequestId?: string;
  refunds: Refund[];
}

/** The state behind the Orders and Payments APIs. */
export class OrderStore {
  readonly ordersByTopupId = new Map<string, Order>();
  private readonly ordersById = new Map<string, Order>();
  private readonly ordersByRequestId = new Map<string, Order>();
  private readonly ordersByCaptureId = new Map<string, Order>();

  constructor(private readonly baseUrl: string) {}

  findOrder(topupId: string): Order {
    const order = this.ordersByTopupId.get(topupId);
    if (!order) {
      throw new Error(`No PayPal order has custom_id ${topupId}`);
    }
    return order;
  }

  /** What the payer does on PayPal's page. `captureOverrides` shape the later capture. */
  approveOrder(topupId: string, captureOverrides: Partial<Capture> = {}): Order {
    const order = this.findOrder(topupId);
    if (order.status === 'PAYER_ACTION_REQUIRED') {
      order.status = 'APPROVED';
      Object.assign(order.capture, captureOverrides);
    }
    return order;
  }

  /** Makes every later request for the order a 404. */
  expireOrder(topupId: string): void {
    this.ordersById.delete(this.findOrder(topupId).id);
  }

  /** A chargeback: the returned webhook resource is the only trace of it. */
  reverseCapture(topupId: string, value: string): Refund {
    const { capture } = this.findOrder(topupId);
    const links = [{ rel: 'up', href: `${this.baseUrl}/v2/payments/captures/${capture.id}` }];
    return { id: createId(), status: 'COMPLETED', amount: { ...capture.amount, value }, links };
  }

  /** A merchant's refund, which the order lists. Returns its webhook resource. */
  refundCapture(topupId: string, value: string): Refund {
    const { capture, refunds } = this.findOrder(topupId);
    const refund = this.reverseCapture(topupId, value);
    refunds.push(refund);
    const refundedValue = refunds.reduce((sum, { amount }) => sum + Number(amount.value), 0);
    const isFullRefund = refundedValue.toFixed(2) === capture.amount.value;
    capture.status = isFullRefund ? 'REFUNDED' : 'PARTIALLY_REFUNDED';
    return refund;
  }

  handleCreateOrder(rawBody: string, requestId = createId()): Reply {
    const existingOrder = this.ordersByRequestId.get(requestId);
    if (existingOrder) {
      return { status: 200, body: this.renderOrder(existingOrder) };
    }
    const request = JSON.parse(rawBody) as OrderRequestBody;
    const [{ amount, custom_id: topupId }] = request.purchase_units;
    if (!/^\d+(\.\d{1,2})?$/.test(amount.value)) {
      return createIssueReply('DECIMAL_PRECISION');
    }
    const order: Order = {
      id: createId(),
      topupId,
      status: 'PAYER_ACTION_REQUIRED',
      amount,
      returnUrl: request.payment_source.paypal.experience_context.return_url,
      capture: { id: createId(), status: 'COMPLETED', amount },
      refunds: [],
    };
    this.ordersById.set(order.id, order);
    this.ordersByTopupId.set(topupId, order);
    this.ordersByRequestId.set(requestId, order);
    return { status: 201, body: this.renderOrder(order) };
  }

  handleGetOrder(orderId: string): Reply {
    const order = this.ordersById.get(orderId);
    return order ? { status: 200, body: this.renderOrder(order) } : createNotFoundReply();
  }

  handleCaptureOrder(orderId: string, requestId = createId()): Reply {
    const order = this.ordersById.get(orderId);
    if (!order || order.captureRequestId === requestId) {
      return this.handleGetOrder(orderId);
    }
    if (order.status !== 'APPROVED') {
      const isCaptured = order.status === 'COMPLETED';
      return createIssueReply(isCaptured ? 'ORDER_ALREADY_CAPTURED' : 'ORDER_NOT_APPROVED');
    }
    order.status = 'COMPLETED';
    order.captureRequestId = requestId;
    this.ordersByCaptureId.set(order.capture.id, order);
    return { status: 201, body: this.renderOrder(order) };
  }

  handleGetCapture(captureId: string): Reply {
    const order = this.ordersByCaptureId.get(captureId);
    if (!order) {
      return createNotFoundReply();
    }
    const body = { ...order.capture, supplementary_data: { related_ids: { order_id: order.id } } };
    return { status: 200, body };
  }

  private renderOrder({ id, topupId, status, amount, capture, refunds }: Order): object {
    const payments = status === 'COMPLETED' ? { captures: [capture], refunds } : undefined;
    return {
      id,
      status,
      purchase_units: [{ amount, custom_id: topupId, payments }],
      links: [{ rel: 'payer-action', method: 'GET', href: `${this.baseUrl}/checkout/${topupId}` }],
    };
  }
}
