import { onTestFinished } from 'vitest';
import { runDueDraws } from '../../src/features/draws/run-draws.js';
import { PayPalProvider } from '../../src/providers/paypal/paypal-provider.js';
import { paypalSettingsSchema } from '../../src/providers/paypal/settings.js';
import { requestTopup } from '../support/accounts.js';
import { createFilledListing, createLiveListing, holdSpots } from '../support/listings.js';
import { insertNotifications } from '../support/notifications.js';
import { createDeliveredOrder } from '../support/orders.js';
import { startPayPalServer } from '../support/paypal/paypal-server.js';
import { createWebhook } from '../support/paypal/webhook-signer.js';
import { suspendMember } from '../support/staff.js';
import { clock, dependencies, randomSource } from '../support/test-server.js';
import { createReviewer, createUser, getJson, PASSWORD } from '../support/users.js';

export const PAYOUT_METHOD = { email: 'payee@example.com', password: PASSWORD };

export async function createListingWithHold() {
  const listing = await createLiveListing();
  const buyer = await createUser({ balanceCents: 6_000 });
  await holdSpots(buyer, listing, [1]).expect(200);
  return { ...listing, buyer };
}

export async function createListingWithFailingDraw() {
  const listing = await createFilledListing();
  randomSource.isFailing = true;
  await runDueDraws(dependencies);
  return listing;
}

export async function createPendingTopup() {
  const buyer = await createUser();
  return { ...(await requestTopup(buyer, 1_000).expect(200)).body, buyer };
}

export async function createNotification() {
  const buyer = await createUser();
  await insertNotifications(buyer, 1);
  return { ...(await getJson(buyer, '/notifications')).items[0], buyer };
}

export async function createSellerWithEarnings() {
  const { seller } = await createDeliveredOrder();
  await seller.client.put('/wallet/payout-method').send(PAYOUT_METHOD).expect(200);
  return seller;
}

export async function createFirstPayout() {
  const { client } = await createSellerWithEarnings();
  return (await client.post('/wallet/payouts').send({ amount: 1_000 }).expect(200)).body;
}

export async function createSuspendedMember() {
  const member = await createUser();
  await suspendMember(await createReviewer(), member);
  return member;
}

/** Switches to the PayPal adapter, because the fake provider accepts no webhook. */
export async function createSignedWebhook() {
  const paypal = await startPayPalServer();
  onTestFinished(() => paypal.stop());
  dependencies.paymentProvider = new PayPalProvider(
    paypalSettingsSchema.parse(paypal.settings),
    clock,
  );
  const { headers, rawBody } = createWebhook('CHECKOUT.ORDER.APPROVED', { id: 'UNKNOWN' });
  return { header: headers, rawBody };
}
