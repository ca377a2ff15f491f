import { createHash, verify } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { jobs } from '../../src/jobs.js';
import { createScheduler } from '../../src/jobs/scheduler.js';
import { deleteAccount, receiveResetCode, signIn } from '../support/accounts.js';
import { buildAddress, PASSWORD } from '../support/inputs.js';
import {
  createDraftListing,
  createLiveListing,
  createPendingListing,
  holdAndPurchaseSpots,
} from '../support/listings.js';
import { listNotifications } from '../support/notifications.js';
import {
  createDeliveredOrder,
  createOrder,
  createShippedOrder,
  decideDispute,
  deliverOrder,
  openDispute,
  rateSeller,
  setOrderAddress,
  shipOrder,
} from '../support/orders.js';
import { expectBalancedLedger } from '../support/races.js';
import { createRejectedListing } from '../support/review.js';
import { suspendMember } from '../support/staff.js';
import { clock, db, dependencies, randomSource } from '../support/test-server.js';
import { createReviewer, createUser, getBalanceCents, getJson } from '../support/users.js';

const HANDLE = 'mayacollects';
const PERSONAL_DATA_PATTERN = 'maya|chen\\M|1987-11-23|fifth avenue|pixel 9';

async function createIdentifiableUser(overrides = {}) {
  const user = await createUser({ email: 'maya@example.com', dob: '1987-11-23', ...overrides });
  await user.client.patch('/me').send({ handle: HANDLE }).expect(200);
  await user.client.put('/me/address').send(buildAddress()).expect(200);
  await signIn(user.email, PASSWORD, { model: 'Pixel 9' }).expect(200);
  return user;
}

/** Searches every column of every table, so a new table is covered without a change here. */
async function findTablesWithPersonalData() {
  const { rows: tables } = await db.$client.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const searches = tables.map(
    ({ tablename }) =>
      `select '${tablename}' as name from ${tablename} as record where record::text ~* $1`,
  );
  const { rows } = await db.$client.query(`${searches.join(' union ')} order by name`, [
    PERSONAL_DATA_PATTERN,
  ]);
  return rows.map(row => row.name);
}

const runDueJobs = () => createScheduler(dependencies, jobs).runDueJobs();

async function payClosingPayout() {
  const reviewer = await createReviewer();
  const [payout] = (await getJson(reviewer, '/staff/payouts')).items;
  await reviewer.client.post(`/staff/payouts/${payout.id}/release`).expect(204);
  await runDueJobs();
}

async function disputeAndRate(order) {
  await openDispute(order, { description: 'Ask Maya Chen about it.' }).expect(200);
  await decideDispute(await createReviewer(), order, 'dismiss').send({
    reason: `Spoke to ${HANDLE}.`,
  });
  await deliverOrder(order).expect(200);
  await rateSeller(order, { stars: 4, comment: `All settled with ${HANDLE}.` }).expect(200);
}

it('keeps only the payout destination until the closing payout is paid', async () => {
  const user = await createIdentifiableUser({ balanceCents: 2_500 });

  await deleteAccount(user).expect(204);

  expect(await findTablesWithPersonalData()).toEqual(['payouts', 'wallets']);
});

it("leaves none of a buyer's personal data after the closing payout", async () => {
  const buyer = await createIdentifiableUser({ balanceCents: 7_500 });
  await disputeAndRate(await createShippedOrder({ buyer }));

  await deleteAccount(buyer).expect(204);
  await payClosingPayout();

  expect(await findTablesWithPersonalData()).toEqual([]);
  await expectBalancedLedger();
});

it("leaves none of a seller's personal data after the payout and their listing's end date", async () => {
  const seller = await createIdentifiableUser();
  await createDraftListing({ seller, title: "Maya's jersey" });
  const order = await createOrder({ seller, description: `Sold by ${HANDLE}.` });
  await setOrderAddress(order, buildAddress({ recipientName: 'Sam Kim', line1: '1 Main Street' }));
  const { body: shippedOrder } = await shipOrder(order).expect(200);
  await disputeAndRate({ ...order, status: shippedOrder.status });

  await deleteAccount(seller).expect(204);
  clock.advanceDays(7);
  await payClosingPayout();

  expect(await findTablesWithPersonalData()).toEqual([]);
  await expectBalancedLedger();
});

it('erases the delivery email and transfer reference of a digital order', async () => {
  const buyer = await createIdentifiableUser({ balanceCents: 5_000 });
  const order = await createOrder({ buyer, shippingRegion: 'digital' });
  await setOrderAddress(order, { deliveryEmail: 'maya.tickets@example.com' }).expect(200);
  await shipOrder(order, { trackingNo: 'Sent to Maya Chen' }).expect(200);
  await deliverOrder(order);

  await deleteAccount(buyer).expect(204);

  expect(await findTablesWithPersonalData()).toEqual([]);
});

it('keeps no rejection reason of a listing that the member deleted earlier', async () => {
  const seller = await createIdentifiableUser();
  const listing = await createRejectedListing({ seller, reason: 'The photo shows Maya Chen.' });
  await seller.client.delete(`/listings/${listing.id}`).expect(204);

  await deleteAccount(seller).expect(204);

  expect(await findTablesWithPersonalData()).toEqual([]);
});

it('erases a suspension reason that names the member', async () => {
  const user = await createIdentifiableUser();
  await suspendMember(await createReviewer(), user, `${HANDLE} sold a copy.`).expect(200);

  await deleteAccount(user).expect(204);

  expect(await findTablesWithPersonalData()).toEqual([]);
});

it.each(['password_resets', 'topup_limits', 'watches'])(
  'deletes the rows in %s',
  async tableName => {
    const user = await createUser();
    await receiveResetCode(user);
    await user.client.put('/me/topup-limit').send({ limitCents: 5_000 }).expect(200);
    await user.client.put(`/listings/${(await createLiveListing()).id}/watch`).expect(204);

    await deleteAccount(user).expect(204);

    expect((await db.$client.query(`select from ${tableName}`)).rowCount).toBe(0);
  },
);

it('deletes the notifications', async () => {
  const { buyer } = await createDeliveredOrder();

  await deleteAccount(buyer).expect(204);

  expect(await listNotifications(buyer)).toEqual([]);
});

it('deletes the photo files of drafts and past listings', async () => {
  const { seller } = await createDeliveredOrder();
  await createDraftListing({ seller });

  await deleteAccount(seller).expect(204);
  await runDueJobs();

  expect(await readdir(dependencies.config.MEDIA_DIRECTORY)).toEqual([]);
});

it('revokes the session', async () => {
  const user = await createUser();

  await deleteAccount(user).expect(204);

  await user.client.get('/wallet').expect(401);
});

it('refuses a later sign-in', async () => {
  const user = await createUser();

  await deleteAccount(user).expect(204);

  await signIn(user.email).expect(401);
});

it('removes a pending listing from the review queue', async () => {
  const { seller } = await createPendingListing();

  await deleteAccount(seller).expect(204);

  expect((await getJson(await createReviewer(), '/review/queue')).items).toEqual([]);
});

it("refunds the buyers on each of the seller's live listings", async () => {
  const [seller, buyer] = [await createUser(), await createUser({ balanceCents: 2_000 })];
  await holdAndPurchaseSpots(buyer, await createLiveListing({ seller }), [1, 2]);
  await holdAndPurchaseSpots(buyer, await createLiveListing({ seller }), [3]);

  await deleteAccount(seller).expect(204);

  expect(await getBalanceCents(buyer)).toBe(2_000);
  await expectBalancedLedger();
});

it("keeps the stars of a deleted buyer's rating", async () => {
  const order = await createDeliveredOrder();
  await rateSeller(order, { stars: 4 });

  await deleteAccount(order.buyer).expect(204);

  expect(await getJson(order.seller, '/me')).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

it('keeps a certificate verifiable after the winner and the seller are deleted', async () => {
  const { listingId, buyer, seller } = await createDeliveredOrder();

  await deleteAccount(buyer).expect(204);
  await deleteAccount(seller).expect(204);
  await payClosingPayout();

  const { rawResult, signature, entries } = await getJson(
    await createUser(),
    `/listings/${listingId}/certificate`,
  );
  const lines = entries.map(entry => `${entry.spotNumber},${entry.purchaseTxnId}\n`);
  const signatureBytes = Buffer.from(signature, 'base64');
  expect(verify('sha512', Buffer.from(rawResult), randomSource.publicKey, signatureBytes)).toBe(
    true,
  );
  expect(rawResult).toContain(createHash('sha256').update(lines.join('')).digest('hex'));
});
