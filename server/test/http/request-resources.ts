import { createBuyerWithHolds, createLiveListing } from '../support/listings.js';
import { insertNotifications } from '../support/notifications.js';
import {
  connectPayPal,
  createPaidSeller,
  createPayout,
  requestTopup,
} from '../support/payments.js';
import { createWebhook } from '../support/paypal/webhook-signer.js';
import { suspendMember } from '../support/staff.js';
import { createReviewer, createUser, getJson } from '../support/users.js';

export async function createListingWithHold() {
  const listing = await createLiveListing();
  const buyer = await createBuyerWithHolds(listing, [1], 6_000);
  return { ...listing, buyer };
}

export async function createTopupWithBuyer() {
  const buyer = await createUser();
  return { ...(await requestTopup(buyer, 1_000).expect(200)).body, buyer };
}

export async function createNotification() {
  const buyer = await createUser();
  await insertNotifications(buyer, 1);
  return { ...(await getJson(buyer, '/notifications')).items[0], buyer };
}

export async function createFirstPayout() {
  return createPayout(await createPaidSeller());
}

export async function createSuspendedMember() {
  const member = await createUser();
  await suspendMember(await createReviewer(), member);
  return member;
}

/** Switches to the PayPal adapter, because the fake provider accepts no webhook. */
export async function createSignedWebhook() {
  await connectPayPal();
  const { headers, rawBody } = createWebhook('CHECKOUT.ORDER.APPROVED', { id: 'UNKNOWN' });
  return { header: headers, rawBody };
}
