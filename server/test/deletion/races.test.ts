import { describe, expect, it } from 'vitest';
import { deleteAccount } from '../support/accounts.js';
import { buildListingInput } from '../support/inputs.js';
import {
  buyItNow,
  createBuyerWithHolds,
  createDraftListing,
  createLiveListing,
  createRange,
  purchaseSpots,
} from '../support/listings.js';
import {
  expectBalancedLedger,
  getStatuses,
  raceOnListing,
  raceOnWallet,
} from '../support/races.js';
import { createUser, getBalanceCents } from '../support/users.js';

async function createListingWithHolds(spotNumbers: number[]) {
  const listing = await createLiveListing();
  const buyer = await createBuyerWithHolds(listing, spotNumbers, 10_000);
  const operations = {
    purchase: () => purchaseSpots(buyer, listing, spotNumbers),
    buyItNow: () => buyItNow(buyer, listing),
    deleteBuyer: () => deleteAccount(buyer),
    deleteSeller: () => deleteAccount(listing.seller),
  };
  return { listing, buyer, operations };
}

describe("a buyer's deletion", () => {
  it.each([
    [
      ['purchase', 'deleteBuyer'],
      [200, 409],
    ],
    [
      ['deleteBuyer', 'purchase'],
      [204, 402],
    ],
    [
      ['buyItNow', 'deleteBuyer'],
      [200, 409],
    ],
    [
      ['deleteBuyer', 'buyItNow'],
      [204, 402],
    ],
    [
      ['deleteBuyer', 'deleteBuyer'],
      [204, 401],
    ],
  ])('answers %j with %j', async (operationNames, expectedStatuses) => {
    const { buyer, operations } = await createListingWithHolds([1]);

    const responses = await raceOnWallet(
      buyer,
      operationNames.map(name => operations[name]),
    );

    expect(getStatuses(responses)).toEqual(expectedStatuses);
    await expectBalancedLedger();
  });
});

describe("a seller's deletion", () => {
  it.each([
    [
      ['purchase', 'deleteSeller'],
      [200, 204],
    ],
    [
      ['deleteSeller', 'purchase'],
      [204, 409],
    ],
    [
      ['deleteSeller', 'buyItNow'],
      [204, 409],
    ],
  ])('costs the buyer nothing after %j', async (operationNames, expectedStatuses) => {
    const { listing, buyer, operations } = await createListingWithHolds([1]);

    const responses = await raceOnListing(
      listing,
      operationNames.map(name => operations[name]),
    );

    expect(getStatuses(responses)).toEqual(expectedStatuses);
    expect(await getBalanceCents(buyer)).toBe(10_000);
    await expectBalancedLedger();
  });

  it.each(['purchase', 'buyItNow'])('is refused after a %s that sells the item', async name => {
    const { listing, operations } = await createListingWithHolds(createRange(1, 10));

    const responses = await raceOnListing(listing, [operations[name], operations.deleteSeller]);

    expect(getStatuses(responses)).toEqual([200, 409]);
    await expectBalancedLedger();
  });

  it.each([
    [
      ['createDraft', 'deleteSeller'],
      [200, 409],
    ],
    [
      ['deleteSeller', 'createDraft'],
      [204, 401],
    ],
  ])('leaves no draft on a deleted account after %j', async (operationNames, expectedStatuses) => {
    const seller = await createUser();
    const operations = {
      createDraft: () => seller.client.post('/listings').send(buildListingInput()),
      deleteSeller: () => deleteAccount(seller),
    };

    const responses = await raceOnWallet(
      seller,
      operationNames.map(name => operations[name]),
    );

    expect(getStatuses(responses)).toEqual(expectedStatuses);
  });

  it('asks for a retry when a draft is deleted concurrently', async () => {
    const draft = await createDraftListing();

    const [, response] = await raceOnListing(draft, [
      () => draft.seller.client.delete(`/listings/${draft.id}`),
      () => deleteAccount(draft.seller),
    ]);

    expect(response.body.code).toBe('listings_changed');
  });
});
