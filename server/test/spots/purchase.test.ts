import { describe, expect, it } from 'vitest';
import { draws } from '../../src/db/schema/draws.js';
import { orders } from '../../src/db/schema/orders.js';
import { runDueDraws } from '../../src/features/draws/run-draws.js';
import {
  createBuyerWithHolds,
  createFilledListing,
  createLiveListing,
  createRange,
  holdAndPurchaseSpots,
  holdSpots,
  purchaseSpots,
  SPOTS_TAKEN_ERROR,
} from '../support/listings.js';
import { listNotifications } from '../support/notifications.js';
import {
  expectBalancedLedger,
  getStatuses,
  raceOnListing,
  raceOnWallet,
} from '../support/races.js';
import { clock, db, dependencies } from '../support/test-server.js';
import { addFunds, createUser, getBalanceCents, getJson } from '../support/users.js';

it('debits the spot price for each spot', async () => {
  const buyer = await createUser({ balanceCents: 2_000 });

  await holdAndPurchaseSpots(buyer, await createLiveListing(), [1, 2, 3]);

  expect(await getBalanceCents(buyer)).toBe(500);
});

it('records the purchase as a wallet transaction', async () => {
  const listing = await createLiveListing();
  const buyer = await createUser({ balanceCents: 2_000 });

  await holdAndPurchaseSpots(buyer, listing, [1, 2, 3]);

  const { items } = await getJson(buyer, '/wallet/transactions');
  expect(items[0]).toMatchObject({
    type: 'spot_purchase',
    amountCents: -1_500,
    balanceAfterCents: 500,
    listingId: listing.id,
    spotCount: 3,
  });
});

it('confirms the purchase with a notification', async () => {
  const buyer = await createUser({ balanceCents: 2_000 });

  await holdAndPurchaseSpots(buyer, await createLiveListing(), [1, 2, 3]);

  expect(await listNotifications(buyer)).toEqual([
    { kind: 'spots_purchased', body: 'You bought 3 spots on "Rookie card" for $15.00.' },
  ]);
});

it('keeps the holds when the balance is one cent short', async () => {
  const listing = await createLiveListing();
  const buyer = await createBuyerWithHolds(listing, [1, 2, 3], 1_499);

  await purchaseSpots(buyer, listing, [1, 2, 3]).expect(402);

  expect((await getJson(buyer, `/listings/${listing.id}/spots`)).activeHolds).toHaveLength(3);
});

it('charges nothing when one of the spots is not held', async () => {
  const listing = await createLiveListing();
  const buyer = await createBuyerWithHolds(listing, [1, 2]);

  await purchaseSpots(buyer, listing, [1, 2, 3]).expect(409, SPOTS_TAKEN_ERROR);

  expect(await getBalanceCents(buyer)).toBe(2_000);
});

it('refuses a purchase once the hold has expired', async () => {
  const listing = await createLiveListing();
  const buyer = await createBuyerWithHolds(listing, [1]);

  clock.advanceMinutes(5);

  await purchaseSpots(buyer, listing, [1]).expect(409, SPOTS_TAKEN_ERROR);
});

it('leaves the top-up in the wallet when the spot was sold during payment', async () => {
  const listing = await createLiveListing();
  const buyer = await createBuyerWithHolds(listing, [7], 0);
  clock.advanceMinutes(6);
  await holdAndPurchaseSpots(await createUser({ balanceCents: 1_000 }), listing, [7]);
  clock.advanceMinutes(1);
  await addFunds(buyer, 1_000);

  await purchaseSpots(buyer, listing, [7]).expect(409, SPOTS_TAKEN_ERROR);

  expect(await getBalanceCents(buyer)).toBe(1_000);
});

it('refuses a purchase from endsAt, although the hold is still active', async () => {
  const listing = await createLiveListing({ durationDays: 1 });
  clock.setTime('2027-01-11T11:59Z');
  const buyer = await createBuyerWithHolds(listing, [1]);

  clock.advanceMinutes(1);

  await purchaseSpots(buyer, listing, [1]).expect(409);
});

it('fills the listing when the last spot is sold', async () => {
  expect(await createFilledListing()).toMatchObject({ state: 'filled', soldCount: 10 });
});

describe('with an idempotency key', () => {
  const purchaseWithKey = (buyer, listing, spotNumbers) =>
    purchaseSpots(buyer, listing, spotNumbers).set('Idempotency-Key', 'key-1');

  it('answers a concurrent repeat with the first response and charges once', async () => {
    const listing = await createLiveListing();
    const buyer = await createBuyerWithHolds(listing, [1]);
    const sendPurchase = () => purchaseWithKey(buyer, listing, [1]).expect(200);

    const [firstResponse, secondResponse] = await raceOnListing(listing, [
      sendPurchase,
      sendPurchase,
    ]);

    expect(secondResponse.body).toEqual(firstResponse.body);
    expect(await getBalanceCents(buyer)).toBe(1_500);
  });

  it('refuses the same key with other spots', async () => {
    const listing = await createLiveListing();
    const buyer = await createBuyerWithHolds(listing, [1, 2]);
    await purchaseWithKey(buyer, listing, [1]);

    const { body } = await purchaseWithKey(buyer, listing, [2]).expect(409);

    expect(body.code).toBe('idempotency_key_reused');
  });

  it('accepts the key again after a refusal', async () => {
    const listing = await createLiveListing();
    const buyer = await createBuyerWithHolds(listing, [1], 0);
    await purchaseWithKey(buyer, listing, [1]).expect(402);
    await addFunds(buyer, 1_000);

    await purchaseWithKey(buyer, listing, [1]).expect(200);
  });

  it('keeps the keys of different members apart', async () => {
    const listing = await createLiveListing();
    await purchaseWithKey(await createBuyerWithHolds(listing, [1]), listing, [1]);

    const { body } = await purchaseWithKey(await createBuyerWithHolds(listing, [2]), listing, [2]);

    expect(body.spotNumbers).toEqual([2]);
  });
});

describe('under concurrency', () => {
  it('sells the last spot to one of two buyers, with one draw and one order', async () => {
    const listing = await createLiveListing();
    await holdAndPurchaseSpots(
      await createUser({ balanceCents: 4_500 }),
      listing,
      createRange(1, 9),
    );
    const buyers = [
      await createUser({ balanceCents: 1_000 }),
      await createUser({ balanceCents: 1_000 }),
    ];
    await Promise.all(buyers.map(buyer => holdSpots(buyer, listing, [10])));

    const responses = await raceOnListing(
      listing,
      buyers.map(buyer => () => purchaseSpots(buyer, listing, [10])),
    );
    await runDueDraws(dependencies);

    const loserIndex = responses.findIndex(response => !response.ok);
    expect(getStatuses(responses).sort()).toEqual([200, 409]);
    expect(responses[loserIndex].body).toEqual(SPOTS_TAKEN_ERROR);
    expect(await getBalanceCents(buyers[loserIndex])).toBe(1_000);
    expect([await db.$count(draws), await db.$count(orders)]).toEqual([1, 1]);
    await expectBalancedLedger();
  });

  it('fills the listing once when the last two spots sell together', async () => {
    const listing = await createLiveListing();
    await holdAndPurchaseSpots(
      await createUser({ balanceCents: 4_000 }),
      listing,
      createRange(1, 8),
    );
    const firstBuyer = await createBuyerWithHolds(listing, [9]);
    const secondBuyer = await createBuyerWithHolds(listing, [10]);

    const responses = await raceOnListing(listing, [
      () => purchaseSpots(firstBuyer, listing, [9]),
      () => purchaseSpots(secondBuyer, listing, [10]),
    ]);

    expect(responses.map(response => response.body.listingState).sort()).toEqual([
      'filled',
      'live',
    ]);
    await expectBalancedLedger();
  });

  it('spends one balance on only one of two listings', async () => {
    const listings = [await createLiveListing(), await createLiveListing()];
    const buyer = await createUser({ balanceCents: 1_000 });
    await Promise.all(listings.map(listing => holdSpots(buyer, listing, [1, 2])));

    const responses = await raceOnWallet(
      buyer,
      listings.map(listing => () => purchaseSpots(buyer, listing, [1, 2])),
    );

    expect(getStatuses(responses).sort()).toEqual([200, 402]);
    await expectBalancedLedger();
  });
});
