import escapeHtml from 'escape-html';
import express, { Router } from 'express';
import { z } from 'zod';
import { NotFoundError } from '../../src/http/errors.js';
import { parseInput } from '../../src/http/validation.js';
import type { PaymentOrderRequest } from '../../src/providers/payment-provider.js';
import { formatCents } from '../../src/utils/format.js';
import {
  APPROVED_CARD_NUMBER,
  DECLINED_CARD_NUMBER,
  type FakePaymentProvider,
} from './fake-payment-provider.js';
import { renderPage } from './render-page.js';

const paymentFormSchema = z.object({
  cardNumber: z.string().transform(text => text.replace(/[\s-]/g, '')),
});

export function createPaymentPageRouter(paymentProvider: FakePaymentProvider): Router {
  function findOrderRequest(providerOrderId: string): PaymentOrderRequest {
    const order = paymentProvider.orders.get(providerOrderId);
    if (!order) {
      throw new NotFoundError('payment');
    }
    return order.request;
  }

  return Router()
    .get('/dev/payments/:id', (request, response) => {
      response.send(renderPaymentPage(findOrderRequest(request.params.id)));
    })
    .post('/dev/payments/:id', express.urlencoded(), (request, response) => {
      const order = findOrderRequest(request.params.id);
      const { cardNumber } = parseInput(paymentFormSchema, request.body);
      if (cardNumber !== APPROVED_CARD_NUMBER && cardNumber !== DECLINED_CARD_NUMBER) {
        response.status(400).send(renderPaymentPage(order, 'Use one of the test cards below.'));
        return;
      }
      paymentProvider.approveOrder(request.params.id, cardNumber);
      response.redirect(303, order.returnUrl);
    });
}

function renderPaymentPage(order: PaymentOrderRequest, errorMessage = ''): string {
  const amount = formatCents(order.amountCents);
  return renderPage(
    `${amount} ${order.currency} by ${order.method === 'card' ? 'card' : 'PayPal'}`,
    `<section><form method="post">
      <label>Card number <input name="cardNumber" inputmode="numeric" value="${APPROVED_CARD_NUMBER}"></label>
      ${errorMessage && `<p role="alert">${errorMessage}</p>`}
      <button>Pay ${amount}</button>
    </form></section>
    <section>
      <strong>Test cards</strong>
      <p><code>${APPROVED_CARD_NUMBER}</code> is approved</p>
      <p><code>${DECLINED_CARD_NUMBER}</code> is declined</p>
    </section>
    <a href="${escapeHtml(order.cancelUrl)}">Cancel and return to Spotlot</a>`,
  );
}
