import { systemClock } from '../../../src/providers/clock.js';
import { PayPalProvider } from '../../../src/providers/paypal/paypal-provider.js';
import { paypalSettingsSchema } from '../../../src/providers/paypal/settings.js';
import type { PayPalServer } from './paypal-server.js';

export const ORDER_REQUEST = {
  topupId: '7b0d1c52-3f0e-4c57-9d53-0c6a5f1e8a01',
  amountCents: 1_999,
  currency: 'CAD',
  method: 'card',
  returnUrl: 'https://api.spotlot.test/return',
  cancelUrl: 'https://api.spotlot.test/cancel',
} as const;

export const PAYOUT_REQUEST = {
  payoutId: '1c9e7f34-58a2-4b6d-8e10-4d2f9b7c3e02',
  amountCents: 4_350,
  currency: 'USD',
  email: 'payee@example.com',
} as const;

export function createPayPalAdapter(paypal: PayPalServer, clock = systemClock, settings = {}) {
  return new PayPalProvider(paypalSettingsSchema.parse({ ...paypal.settings, ...settings }), clock);
}
