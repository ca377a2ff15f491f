import { describe, expect, it } from 'vitest';
import { generateSigningKey } from '../../dev/stand-ins/signing-key.js';
import { orders } from '../../src/db/schema/orders.js';
import { createDueTickets } from '../../src/features/draws/create-tickets.js';
import { runDueDraws } from '../../src/features/draws/run-draws.js';
import {
  createDrawnListing,
  createFilledListing,
  createLiveListing,
  createRange,
  drawBetweenTwoBuyers,
  holdAndPurchaseSpots,
  reloadListing,
} from '../support/listings.js';
import { listNotifications } from '../support/notifications.js';
import { expectBalancedLedger, raceOnListing } from '../support/races.js';
import { clock, db, dependencies, randomSource } from '../support/test-server.js';
import { createUser, getJson } from '../support/users.js';

it('makes the owner of the drawn spot the winner', async () => {
  const { listing, winner } = await drawBetweenTwoBuyers();

  expect(await reloadListing(listing)).toMatchObject({
    state: 'drawn',
    winnerSpot: 7,
    winnerUserId: winner.id,
    winnerHandle: winner.handle,
  });
});

it('tells the winner which spot won', async () => {
  const { winner } = await drawBetweenTwoBuyers();

  expect((await listNotifications(winner)).at(-1)).toEqual({
    kind: 'draw_won',
    body: 'You won "Rookie card" with spot 7!',
  });
});

it('tells the other buyer that they lost', async () => {
  const { loser } = await drawBetweenTwoBuyers();

  expect((await listNotifications(loser)).at(-1).kind).toBe('draw_lost');
});

it('does not show the order to a buyer who lost', async () => {
  const { listing, loser } = await drawBetweenTwoBuyers();

  expect((await getJson(loser, `/listings/${listing.id}`)).orderId).toBeNull();
});

it('bases pending earnings on the total price, without the rounding surplus', async () => {
  const { seller } = await createDrawnListing({ totalPriceCents: 10_000, spotCount: 30 });

  expect(await getJson(seller, '/wallet')).toMatchObject({
    balanceCents: 0,
    pendingEarningsCents: 8_700,
  });
  await expectBalancedLedger();
});

it('draws with the ticket that the live listing showed', async () => {
  const listing = await createLiveListing();
  await createDueTickets(dependencies);
  const { ticketId } = await reloadListing(listing);

  await holdAndPurchaseSpots(
    await createUser({ balanceCents: 5_000 }),
    listing,
    createRange(1, 10),
  );
  await runDueDraws(dependencies);

  expect([...randomSource.resultsByTicketId.keys()]).toEqual([ticketId]);
});

describe('when the random source fails', () => {
  it.each([
    [299_999, 'filled'],
    [300_000, 'drawn'],
  ])('leaves the listing %i ms after the failure in state %s', async (elapsedMs, expectedState) => {
    const listing = await createFilledListing();
    randomSource.isFailing = true;
    await runDueDraws(dependencies);

    randomSource.isFailing = false;
    clock.advanceMilliseconds(elapsedMs);
    await runDueDraws(dependencies);

    expect((await reloadListing(listing)).state).toBe(expectedState);
  });

  it('keeps the first result when its response was lost', async () => {
    const listing = await createFilledListing();
    Object.assign(randomSource, { nextValue: 7, isLosingResponses: true });
    await runDueDraws(dependencies);
    expect((await reloadListing(listing)).state).toBe('filled');

    Object.assign(randomSource, { nextValue: 3, isLosingResponses: false });
    clock.advanceMinutes(5);
    await runDueDraws(dependencies);

    expect((await reloadListing(listing)).winnerSpot).toBe(7);
  });

  it('stores one order when a retry overlaps a slow attempt', async () => {
    const listing = await createFilledListing();
    const runAttempt = () => {
      clock.advanceMinutes(5);
      return runDueDraws(dependencies);
    };

    await raceOnListing(listing, [runAttempt, runAttempt]);

    expect(await db.$count(orders)).toBe(1);
    await expectBalancedLedger();
  });
});

describe('verification of the result', () => {
  it.each([
    ['a value above the range', { data: [11] }],
    ['several values', { data: [1, 2] }],
    ['a narrower range', { max: 9 }],
    ['another ticket', { ticketData: { ticketId: 'other' } }],
    ['other user data', { userData: { listingId: 'other', entriesHash: 'other' } }],
    ['pregenerated randomness', { pregeneratedRandomization: { date: '2027-01-01' } }],
    ['a completion 61 seconds before the fill', { completionTime: '2027-01-10 11:58:59Z' }],
  ])('refuses %s', async (_description, signedFieldOverrides) => {
    randomSource.signedFieldOverrides = signedFieldOverrides;

    expect((await createDrawnListing()).state).toBe('filled');
  });

  it('allows 60 seconds of clock skew', async () => {
    randomSource.signedFieldOverrides = { completionTime: '2027-01-10 11:59:00Z' };

    expect((await createDrawnListing()).state).toBe('drawn');
  });

  it('refuses a signature made with another key', async () => {
    Object.assign(randomSource, { publicKey: generateSigningKey() });

    expect((await createDrawnListing()).state).toBe('filled');
  });
});
