import { z } from 'zod';
import type { PaymentOrder, PaymentOrderRequest, PaymentState } from '../payment-provider.js';
import { convertOrder, convertOrderError } from './order-state.js';
import type { PayPalClient } from './paypal-client.js';
import { isPayPalError } from './paypal-error.js';
import { findLink, formatDecimal, linksSchema } from './schemas.js';

const ORDERS_PATH = '/v2/checkout/orders';

const createdOrderSchema = z.object({ id: z.string(), links: linksSchema });

export async function createOrder(
  client: PayPalClient,
  request: PaymentOrderRequest,
): Promise<PaymentOrder> {
  const body = await client.sendRequest(ORDERS_PATH, {
    method: 'POST',
    headers: { 'PayPal-Request-Id': request.topupId },
    body: JSON.stringify(buildOrderBody(request)),
  });
  const { id, links } = createdOrderSchema.parse(body);
  const approvalUrl = findLink(links, 'payer-action') ?? findLink(links, 'approve');
  if (approvalUrl === undefined) {
    throw new Error(`PayPal order ${id} has neither a payer-action nor an approve link`);
  }
  return { providerOrderId: id, approvalUrl };
}

export function getPaymentState(client: PayPalClient, orderId: string): Promise<PaymentState> {
  return client.sendRequest(`${ORDERS_PATH}/${orderId}`).then(convertOrder, convertOrderError);
}

export async function captureOrder(client: PayPalClient, orderId: string): Promise<PaymentState> {
  try {
    const body = await client.sendRequest(`${ORDERS_PATH}/${orderId}/capture`, {
      method: 'POST',
      headers: { 'PayPal-Request-Id': `capture-${orderId}`, Prefer: 'return=representation' },
      body: '{}',
    });
    return convertOrder(body);
  } catch (error) {
    if (isPayPalError(error, 422) && error.detail?.issue === 'ORDER_ALREADY_CAPTURED') {
      return getPaymentState(client, orderId);
    }
    return convertOrderError(error);
  }
}

function buildOrderBody(request: PaymentOrderRequest): object {
  return {
    intent: 'CAPTURE',
    purchase_units: [
      {
        amount: { currency_code: request.currency, value: formatDecimal(request.amountCents) },
        description: 'Spotlot wallet funds',
        custom_id: request.topupId,
        invoice_id: request.topupId,
      },
    ],
    payment_source: {
      paypal: {
        experience_context: {
          brand_name: 'Spotlot',
          // Guest checkout takes cards on PayPal's page, so no card number reaches this server.
          landing_page: request.method === 'card' ? 'GUEST_CHECKOUT' : 'LOGIN',
          shipping_preference: 'NO_SHIPPING',
          user_action: 'PAY_NOW',
          payment_method_preference: 'IMMEDIATE_PAYMENT_REQUIRED',
          return_url: request.returnUrl,
          cancel_url: request.cancelUrl,
        },
      },
    },
  };
}
