import { afterEach, beforeEach } from 'vitest';
import type { PayPalProvider } from '../../../src/providers/paypal/paypal-provider.js';
import { createPayPalAdapter, ORDER_REQUEST } from './adapter.js';
import { startPayPalServer, type PayPalServer } from './paypal-server.js';

// Importing this module gives each test a new loopback PayPal and an adapter that calls it.

export let paypal: PayPalServer;
export let adapter: PayPalProvider;

/** Returns the order's id. */
export async function createApprovedOrder(captureOverrides = {}) {
  const { providerOrderId } = await adapter.createOrder(ORDER_REQUEST);
  paypal.orders.approveOrder(ORDER_REQUEST.topupId, captureOverrides);
  return providerOrderId;
}

export async function createCapturedOrder() {
  const orderId = await createApprovedOrder();
  await adapter.captureOrder(orderId);
  return orderId;
}

beforeEach(async () => {
  paypal = await startPayPalServer();
  adapter = createPayPalAdapter(paypal);
});

afterEach(() => paypal.stop());
