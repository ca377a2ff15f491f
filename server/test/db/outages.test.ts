import { expect, it } from 'vitest';
import { runTransaction, SERVER_TIMEOUTS } from '../../src/db/database.js';
import { lockWallet } from '../../src/features/wallet/lock-wallets.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { createExtraPool, startExtraInstance } from '../support/instances.js';
import { createBuyerWithHolds, createLiveListing, purchaseSpots } from '../support/listings.js';
import { countBlockedSessions, expectBalancedLedger } from '../support/races.js';
import { db } from '../support/test-server.js';
import { createUser, getBalanceCents } from '../support/users.js';

async function startProxiedInstance(poolOptions = {}) {
  const proxy = await startDatabaseProxy();
  const client = await startExtraInstance({
    db: createExtraPool({ ...proxy.poolOptions, ...poolOptions }),
  });
  await client.get('/health').expect(200);
  return { proxy, client };
}

async function createBuyerWithHold() {
  const listing = await createLiveListing();
  const buyer = await createBuyerWithHolds(listing, [1], 2_000);
  return { listing, buyer };
}

it('answers 503 while the database is unreachable', async () => {
  const { proxy, client } = await startProxiedInstance();

  proxy.stop();

  await client.get('/health').expect(503, {
    code: 'service_unavailable',
    message: 'Spotlot is unavailable right now. Please try again in a moment.',
  });
});

it('does not sign a member out with 401 while the database is unreachable', async () => {
  const user = await createUser();
  const { proxy, client } = await startProxiedInstance();

  proxy.stop();

  await client.get('/me').auth(user.token, { type: 'bearer' }).expect(503);
});

it('recovers without a restart once the database is reachable again', async () => {
  const { proxy, client } = await startProxiedInstance();
  proxy.stop();
  await client.get('/health').expect(503);

  await proxy.restart();

  await client.get('/health').expect(200);
});

it('answers 503 when the database stops responding on an open connection', async () => {
  const { proxy, client } = await startProxiedInstance({ query_timeout: 2_000 });

  proxy.stallConnections();

  await client.get('/health').expect(503);
});

it('answers 503 and debits nothing when the connection of a purchase is terminated', async () => {
  const { listing, buyer } = await createBuyerWithHold();

  const { status } = await runTransaction(db, async tx => {
    await lockWallet(tx, buyer.id);
    const response = Promise.resolve(purchaseSpots(buyer, listing, [1]));
    await expect.poll(countBlockedSessions).toBe(1);
    await db.$client.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);
    return response;
  });

  expect(status).toBe(503);
  expect(await getBalanceCents(buyer)).toBe(2_000);
  await expectBalancedLedger();
});

it('answers 503 when a lock stays held beyond the lock timeout', async () => {
  const { listing, buyer } = await createBuyerWithHold();
  const client = await startExtraInstance({ db: createExtraPool({ lock_timeout: 50 }) });
  client.auth(buyer.token, { type: 'bearer' });

  await runTransaction(db, async tx => {
    await lockWallet(tx, buyer.id);
    await purchaseSpots({ client }, listing, [1]).expect(503);
  });
});

it('releases the locks of an instance that freezes inside a transaction', async () => {
  const { listing, buyer } = await createBuyerWithHold();
  const frozenPool = createExtraPool({ idle_in_transaction_session_timeout: 2_000 });

  const frozenTransaction = runTransaction(frozenPool, async tx => {
    await lockWallet(tx, buyer.id);
    await purchaseSpots(buyer, listing, [1]);
  });

  await expect(frozenTransaction).rejects.toThrow(/connection/i);
  expect(await getBalanceCents(buyer)).toBe(1_500);
});

it("applies the server's timeouts to its sessions", async () => {
  const { rows } = await createExtraPool(SERVER_TIMEOUTS).$client.query(`
    select current_setting('idle_in_transaction_session_timeout') as idle,
      current_setting('lock_timeout') as lock, current_setting('statement_timeout') as statement`);

  expect(rows).toEqual([{ idle: '10s', lock: '12s', statement: '20s' }]);
});
