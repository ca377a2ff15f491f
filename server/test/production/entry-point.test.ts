import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import { grantReviewer } from '../../src/features/accounts/grant-reviewer.js';
import { auditLedger } from '../../src/features/wallet/audit-ledger.js';
import { runNpmScript, type BuiltInstance } from '../support/built-instance.js';
import { startDeployment, type Deployment } from '../support/deployment.js';
import { buildAddress, PASSWORD } from '../support/inputs.js';
import {
  completeOrder,
  fetchBody,
  fillListing,
  publishListing,
  signUp,
  topUpThroughPayPal,
  withdrawEarnings,
} from './sale-steps.js';

const BUILD_TIMEOUT_MS = 300_000;

let deployment: Deployment;
let instance: BuiltInstance;

beforeAll(async () => {
  await runNpmScript('build');
  deployment = await startDeployment();
}, BUILD_TIMEOUT_MS);

beforeEach(async () => {
  instance = await deployment.startInstance();
});

afterEach(() => instance.stop());

afterAll(() => deployment?.stop());

async function countBlockedSessionLookups() {
  const { rowCount } = await deployment.db.$client.query(`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and query like '%token_hash%'`);
  return rowCount;
}

it('runs a sale from top-up through draw to payout', async () => {
  const { db, paypal, randomOrg, smtp } = deployment;
  const seller = await signUp(instance, 'seller@example.com');
  const buyer = await signUp(instance, 'buyer@example.com');
  const reviewer = await signUp(instance, 'reviewer@example.com');
  await grantReviewer(db, reviewer.email);
  const listingId = await publishListing(seller, reviewer);

  await topUpThroughPayPal(buyer, 5_000);
  expect(await fetchBody(buyer, '/wallet')).toMatchObject({ balanceCents: 5_000 });

  randomOrg.nextValue = 7;
  const { orderId } = await fillListing(buyer, listingId);
  expect(await fetchBody(buyer, `/listings/${listingId}/certificate`)).toMatchObject({
    providerName: 'RANDOM.ORG',
    randomValue: 7,
  });
  await expect
    .poll(() => smtp.messages.find(mail => mail.recipients.includes(buyer.email))?.subject)
    .toBe('You won on Spotlot');

  await completeOrder(seller, buyer, orderId);
  const payoutId = await withdrawEarnings(seller, reviewer);
  expect(paypal.payouts.findBatch(payoutId).item).toMatchObject({
    receiver: 'seller@example.com',
    amount: { currency: 'USD', value: '43.50' },
  });
  expect(await auditLedger(db)).toEqual([]);
});

it('has none of the development routes', async () => {
  const client = supertest(instance.url);

  await client.post('/dev/clock').send({ advanceSeconds: 1 }).expect(404);
  await client.post('/dev/random-source').send({ isFailing: true }).expect(404);
  await client.get('/dev/mail').expect(404);
  await client.get('/dev/verification').expect(404);
});

it('logs requests without their token, password, email or address', async () => {
  const member = await signUp(instance, 'private@example.com');
  await member.client.put('/me/address').send(buildAddress()).expect(200);
  await instance.stop();

  const log = await instance.readLog();

  expect(log).toContain('"path":"/me/address"');
  expect(
    [member.token, member.email, PASSWORD, buildAddress().line1].filter(secret =>
      log.includes(secret),
    ),
  ).toEqual([]);
});

it('answers a request in progress before it exits on SIGTERM', async () => {
  const member = await signUp(instance, 'shutdown@example.com');

  const { response } = await runTransaction(deployment.db, async tx => {
    await tx.execute('lock table sessions');
    const pendingResponse = Promise.resolve(member.client.get('/me'));
    await expect.poll(countBlockedSessionLookups).toBe(1);
    instance.process.kill('SIGTERM');
    await expect.poll(instance.readLog).toContain('Shutdown started');
    return { response: pendingResponse };
  });

  expect((await response).status).toBe(200);
  await expect.poll(() => instance.process.exitCode).toBe(0);
});

it('exits with the name of every missing setting', async () => {
  const settings = { DATABASE_URL: undefined, PAYPAL_CLIENT_ID: undefined, SMTP_URL: undefined };

  await expect(deployment.startInstance(settings)).rejects.toThrow(
    /exit code 1.*DATABASE_URL: missing.*PAYPAL_CLIENT_ID: missing.*SMTP_URL: missing/s,
  );
});
