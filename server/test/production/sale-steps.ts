import supertest from 'supertest';
import { expect } from 'vitest';
import {
  buildAddress,
  buildListingInput,
  buildSignUpInput,
  PASSWORD,
  photo,
} from '../support/inputs.js';

const SPOT_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

export async function signUp(instance, email: string) {
  const client = supertest.agent(instance.url);
  const { body } = await client.post('/auth/signup').send(buildSignUpInput({ email })).expect(200);
  return { email, token: body.token, client: client.auth(body.token, { type: 'bearer' }) };
}

export async function fetchBody({ client }, url: string) {
  return (await client.get(url).expect(200)).body;
}

/** Returns the id of a live listing with ten spots of 5.00. */
export async function publishListing(seller, reviewer) {
  const upload = await seller.client
    .post('/media')
    .attach('photos', photo, 'photo.jpg')
    .expect(200);
  const draft = await seller.client
    .post('/listings')
    .send(buildListingInput({ photoUrls: upload.body.urls }))
    .expect(200);
  const { body } = await seller.client.post(`/listings/${draft.body.id}/submit`).expect(200);
  await reviewer.client
    .post(`/review/${body.id}/approve`)
    .send({ revision: body.revision })
    .expect(200);
  return body.id;
}

export async function topUpThroughPayPal({ client }, amount: number) {
  const { body } = await client
    .post('/wallet/topups')
    .send({ amount, method: 'paypal' })
    .expect(200);
  // Approves the payment and follows the redirect to the return URL.
  await fetch(body.approvalUrl, { method: 'POST' });
}

/** Waits for the draw job, and returns the drawn listing. */
export async function fillListing(buyer, listingId: string) {
  const url = `/listings/${listingId}`;
  await buyer.client.post(`${url}/holds`).send({ spotNumbers: SPOT_NUMBERS }).expect(200);
  await buyer.client.post(`${url}/purchase`).send({ spotNumbers: SPOT_NUMBERS }).expect(200);
  await expect.poll(() => fetchBody(buyer, url)).toMatchObject({ state: 'drawn' });
  return fetchBody(buyer, url);
}

export async function completeOrder(seller, buyer, orderId: string) {
  const shipment = { carrier: 'ups', trackingNo: '1Z999AA10123456784' };
  await buyer.client.put(`/orders/${orderId}/address`).send(buildAddress()).expect(200);
  await seller.client.post(`/orders/${orderId}/ship`).send(shipment).expect(200);
  await buyer.client.post(`/orders/${orderId}/deliver`).expect(200);
}

/** Waits for the payout job, and returns the payout's id. */
export async function withdrawEarnings(seller, reviewer) {
  const payoutMethod = { email: seller.email, password: PASSWORD };
  const wallet = await seller.client.put('/wallet/payout-method').send(payoutMethod).expect(200);
  const amount = wallet.body.withdrawableCents;
  const { body: payout } = await seller.client.post('/wallet/payouts').send({ amount }).expect(200);
  await reviewer.client.post(`/staff/payouts/${payout.id}/release`).expect(204);
  await expect
    .poll(async () => (await fetchBody(seller, '/wallet/transactions')).items[0])
    .toMatchObject({ type: 'payout', status: 'done' });
  return payout.id;
}
