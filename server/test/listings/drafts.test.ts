import { describe, expect, it } from 'vitest';
import { buildListingInput } from '../support/inputs.js';
import {
  createDraftListing,
  createLiveListing,
  createPendingListing,
  uploadPhoto,
} from '../support/listings.js';
import { raceOnWallet } from '../support/races.js';
import { createRejectedListing } from '../support/review.js';
import { createUser, getJson } from '../support/users.js';

function postListing(seller, overrides = {}) {
  return seller.client.post('/listings').send(buildListingInput(overrides));
}

function patchListing({ id, seller }, changes) {
  return seller.client.patch(`/listings/${id}`).send(changes);
}

describe('creating', () => {
  it("makes a draft without photos in the seller's currency", async () => {
    const { body } = await postListing(await createUser({ country: 'CA' }));

    expect(body).toMatchObject({ state: 'draft', currency: 'CAD', photoUrls: [], revision: 1 });
  });

  it.each(['<b>=SUM(A1)</b>', '=1+1', "100%_'&:* Montréal 🏒"])(
    'stores the title %s literally',
    async title => {
      const { body } = await postListing(await createUser(), { title });

      expect(body.title).toBe(title);
    },
  );

  it('accepts the largest value of every field', async () => {
    const { status } = await postListing(await createUser(), {
      title: 'a'.repeat(80),
      description: 'a'.repeat(2_000),
      totalPriceCents: 10_000_000,
      binPriceCents: 10_000_000,
      spotCount: 1_000,
      durationDays: 14,
    });

    expect(status).toBe(200);
  });

  it.each([
    ['title', 'is blank', '  '],
    ['title', 'has 81 characters', 'a'.repeat(81)],
    ['title', 'has a NUL byte', 'a\0'],
    ['category', 'is unknown', 'cars'],
    ['description', 'has 2,001 characters', 'a'.repeat(2_001)],
    ['photoUrls', 'names no upload', ['/media/card.jpg']],
    ['spotCount', 'makes a spot cost under 1.00', 51],
    ['binPriceCents', 'is below the total price', 4_999],
    ['durationDays', 'is 0', 0],
    ['durationDays', 'is 15', 15],
    ['eventStartsAt', 'is set on a sports card', '2027-06-01T00:00:00Z'],
  ])('names %s when it %s', async (fieldName, _description, value) => {
    const { body } = await postListing(await createUser(), { [fieldName]: value }).expect(400);

    expect(Object.keys(body.fieldErrors)).toEqual([fieldName]);
  });

  it("refuses another member's photo", async () => {
    const seller = await createUser();
    const photoUrls = [await uploadPhoto(seller), await uploadPhoto(await createUser())];

    const { body } = await postListing(seller, { photoUrls }).expect(400);

    expect(body.fieldErrors).toEqual({
      photoUrls: 'Photo 2 is no longer available. Remove it and add it again.',
    });
  });

  it('makes one draft for concurrent requests with the same idempotency key', async () => {
    const seller = await createUser();
    const sendRequest = () => postListing(seller).set('Idempotency-Key', 'key-1').expect(200);

    await raceOnWallet(seller, [sendRequest, sendRequest]);

    expect((await getJson(seller, '/me/listings')).items).toHaveLength(1);
  });
});

describe('editing', () => {
  it('changes only the given fields and raises the revision', async () => {
    const { body } = await patchListing(await createDraftListing(), { title: 'Signed puck' });

    expect(body).toMatchObject({ title: 'Signed puck', condition: 'Graded', revision: 2 });
  });

  it('recomputes the spot price', async () => {
    const { body } = await patchListing(await createDraftListing(), { spotCount: 30 });

    expect(body.spotPriceCents).toBe(167);
  });

  it('checks a new total price against the stored Buy It Now price', async () => {
    const { body } = await patchListing(await createDraftListing(), { totalPriceCents: 6_001 });

    expect(body.fieldErrors).toEqual({
      binPriceCents: 'The Buy It Now price must be at least $60.01.',
    });
  });

  it.each([
    ['pending', createPendingListing],
    ['live', createLiveListing],
  ])('is refused for a %s listing', async (_state, createListing) => {
    const { status } = await patchListing(await createListing(), { title: 'Signed puck' });

    expect(status).toBe(409);
  });
});

describe('deleting', () => {
  it.each([
    ['draft', createDraftListing],
    ['rejected', createRejectedListing],
  ])('removes a %s listing', async (_state, createListing) => {
    const { id, seller } = await createListing();

    await seller.client.delete(`/listings/${id}`).expect(204);

    expect((await getJson(seller, '/me/listings')).items).toEqual([]);
  });

  it("removes the link from the listing's rejection notification", async () => {
    const { id, seller } = await createRejectedListing();

    await seller.client.delete(`/listings/${id}`).expect(204);

    expect((await getJson(seller, '/notifications')).items).toMatchObject([{ listingId: null }]);
  });

  it.each([
    ['pending', createPendingListing],
    ['live', createLiveListing],
  ])('is refused for a %s listing', async (_state, createListing) => {
    const { id, seller } = await createListing();

    const { status } = await seller.client.delete(`/listings/${id}`);

    expect(status).toBe(409);
  });
});
