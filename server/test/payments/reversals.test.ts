import { beforeEach, expect, it } from 'vitest';
import {
  buyItNow,
  createDrawnListing,
  createLiveListing,
  reloadListing,
} from '../support/listings.js';
import { listNotifications } from '../support/notifications.js';
import { reverseTopup } from '../support/payments.js';
import { expectBalancedLedger } from '../support/races.js';
import { addFunds, createUser, getBalanceCents } from '../support/users.js';

let buyer;
let listing;

beforeEach(async () => {
  buyer = await createUser();
  const topup = await addFunds(buyer, 5_000);
  listing = await createDrawnListing({ buyer });
  await reverseTopup(topup, 3_000);
});

it('debits a spent top-up below zero', async () => {
  expect(await getBalanceCents(buyer)).toBe(-3_000);
  await expectBalancedLedger();
});

it('notifies the member of the reversal', async () => {
  expect(await listNotifications(buyer)).toContainEqual({
    kind: 'topup_reversed',
    body: '$30.00 of your $50.00 top-up was returned to your payment method and taken from your wallet.',
  });
});

it('lets the completed draw stand', async () => {
  expect(await reloadListing(listing)).toMatchObject({ state: 'drawn', winnerUserId: buyer.id });
});

it('blocks purchases while the balance is negative', async () => {
  expect((await buyItNow(buyer, await createLiveListing())).status).toBe(402);
});

it('accepts a top-up that leaves the balance negative', async () => {
  await addFunds(buyer, 1_000);

  expect(await getBalanceCents(buyer)).toBe(-2_000);
});
