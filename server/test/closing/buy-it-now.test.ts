import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { describe, expect, it, vi } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import { users } from '../../src/db/schema/accounts.js';
import { wallets } from '../../src/db/schema/wallet.js';
import * as holds from '../../src/features/spots/hold-spots.js';
import * as purchases from '../../src/features/spots/purchase-spots.js';
import { postLedgerEntries } from '../../src/features/wallet/ledger.js';
import {
  buyItNow,
  createLiveListing,
  createRange,
  holdAndPurchaseSpots,
  holdSpots,
  purchaseSpots,
  reloadListing,
} from '../support/listings.js';
import { expectBalancedLedger, getStatuses, raceOnListing } from '../support/races.js';
import { clock, db, dependencies } from '../support/test-server.js';
import { createUser, getBalanceCents, getJson } from '../support/users.js';

const createBuyer = () => createUser({ balanceCents: 6_000 });

/** Skips HTTP and password hashing, which would take minutes for 1,000 buyers. */
async function sellOneSpotEach(listing, buyerCount) {
  const createdAt = clock.getCurrentTime();
  const buyers = await db
    .insert(users)
    .values(createRange(1, buyerCount).map(() => ({ country: 'US', currency: 'USD', createdAt })))
    .returning();
  await db.insert(wallets).values(buyers.map(buyer => ({ userId: buyer.id, currency: 'USD' })));
  const topups = buyers.map(buyer => ({
    userId: buyer.id,
    type: 'topup',
    amountCents: 100,
    refId: randomUUID(),
    createdAt,
  }));
  await runTransaction(db, tx => postLedgerEntries(tx, topups));
  for (const [index, buyer] of buyers.entries()) {
    const input = { buyer, listingId: listing.id, spotNumbers: [index + 1] };
    await holds.holdSpots(dependencies, input);
    await purchases.purchaseSpots(dependencies, input);
  }
}

async function countBuyItNowStatements(spotBuyerCount) {
  const listing = await createLiveListing({ totalPriceCents: 100_000, spotCount: 1_000 });
  const buyer = await createUser({ balanceCents: listing.binPriceCents });
  await sellOneSpotEach(listing, spotBuyerCount);
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  await buyItNow(buyer, listing).expect(200);
  const statementCount = querySpy.mock.calls.length;
  querySpy.mockRestore();
  return statementCount;
}

it('gives the buyer an order', async () => {
  const buyer = await createBuyer();

  const { body } = await buyItNow(buyer, await createLiveListing());

  expect(body).toMatchObject({ buyerId: buyer.id, source: 'bin', status: 'awaiting_shipment' });
});

it('refunds the spot buyers', async () => {
  const listing = await createLiveListing();
  const spotBuyer = await createUser({ balanceCents: 2_000 });
  await holdAndPurchaseSpots(spotBuyer, listing, [1, 2]);

  await buyItNow(await createBuyer(), listing);

  expect(await getBalanceCents(spotBuyer)).toBe(2_000);
});

it("counts the buyer's own spots toward the price", async () => {
  const listing = await createLiveListing();
  const buyer = await createBuyer();
  await holdAndPurchaseSpots(buyer, listing, [1, 2, 3]);

  await buyItNow(buyer, listing).expect(200);

  expect(await getBalanceCents(buyer)).toBe(0);
});

it('bases earnings on the Buy It Now price', async () => {
  const listing = await createLiveListing();

  await buyItNow(await createBuyer(), listing);

  expect((await getJson(listing.seller, '/wallet')).pendingEarningsCents).toBe(5_220);
});

it('leaves the listing live when the balance is one cent short', async () => {
  const listing = await createLiveListing();

  await buyItNow(await createUser({ balanceCents: 5_999 }), listing).expect(402);

  expect((await reloadListing(listing)).state).toBe('live');
});

it('is not blocked by holds', async () => {
  const listing = await createLiveListing();
  await holdSpots(await createUser(), listing, createRange(1, 10));

  await buyItNow(await createBuyer(), listing).expect(200);
});

it('refuses the seller', async () => {
  const seller = await createBuyer();

  await buyItNow(seller, await createLiveListing({ seller })).expect(403);
});

it('returns the same order for a repeated idempotency key', async () => {
  const listing = await createLiveListing();
  const buyer = await createBuyer();

  const { body: order } = await buyItNow(buyer, listing).set('Idempotency-Key', 'key-1');

  await buyItNow(buyer, listing).set('Idempotency-Key', 'key-1').expect(200, order);
});

it('uses as many SQL statements with 1,000 buyers as with 2', async () => {
  const expectedStatementCount = await countBuyItNowStatements(1);

  expect(await countBuyItNowStatements(999)).toBe(expectedStatementCount);
  await expectBalancedLedger();
});

describe('under concurrency', () => {
  it('sells to one of two Buy It Now buyers', async () => {
    const listing = await createLiveListing();
    const buyers = [await createBuyer(), await createBuyer()];

    const responses = await raceOnListing(
      listing,
      buyers.map(buyer => () => buyItNow(buyer, listing)),
    );

    expect(getStatuses(responses)).toEqual([200, 409]);
    await expectBalancedLedger();
  });

  it.each([
    [['lastSpot', 'buyItNow'], 'filled'],
    [['buyItNow', 'lastSpot'], 'sold_bin'],
  ])('lets only the first of %j succeed', async (operationNames, expectedState) => {
    const listing = await createLiveListing();
    const [spotBuyer, buyer] = [await createBuyer(), await createBuyer()];
    await holdAndPurchaseSpots(spotBuyer, listing, createRange(1, 9));
    await holdSpots(spotBuyer, listing, [10]);
    const operations = {
      lastSpot: () => purchaseSpots(spotBuyer, listing, [10]),
      buyItNow: () => buyItNow(buyer, listing),
    };

    const responses = await raceOnListing(
      listing,
      operationNames.map(name => operations[name]),
    );

    expect(getStatuses(responses)).toEqual([200, 409]);
    expect((await reloadListing(listing)).state).toBe(expectedState);
    await expectBalancedLedger();
  });
});
