import { createHash, verify } from 'node:crypto';
import { expect, it } from 'vitest';
import { createDrawnListing, createFilledListing } from '../support/listings.js';
import { randomSource } from '../support/test-server.js';
import { createUser, getJson } from '../support/users.js';

const getCertificate = (user, listing) => getJson(user, `/listings/${listing.id}/certificate`);

it('returns text that verifies against its signature', async () => {
  const { rawResult, signature } = await getCertificate(
    await createUser(),
    await createDrawnListing(),
  );

  expect(
    verify(
      'sha512',
      Buffer.from(rawResult),
      randomSource.publicKey,
      Buffer.from(signature, 'base64'),
    ),
  ).toBe(true);
});

it('lists entries from which the signed hash can be recomputed', async () => {
  const { entries, rawResult } = await getCertificate(
    await createUser(),
    await createDrawnListing(),
  );

  const lines = entries.map(entry => `${entry.spotNumber},${entry.purchaseTxnId}\n`).join('');
  expect(createHash('sha256').update(lines).digest('hex')).toBe(
    JSON.parse(rawResult).userData.entriesHash,
  );
});

it.each([
  ['buyer', true],
  ['seller', false],
])('shows the %s an entry with isOwn %s and no member id', async (role, isOwn) => {
  const listing = await createDrawnListing();

  const { entries } = await getCertificate(listing[role], listing);

  expect(entries[0]).toEqual({ spotNumber: 1, purchaseTxnId: expect.any(String), isOwn });
});

it('names the source that signed it', async () => {
  const listing = await createDrawnListing();

  expect((await getCertificate(listing.buyer, listing)).providerName).toBe('Test random source');
});

it('does not exist while the selection is pending', async () => {
  const listing = await createFilledListing();

  await listing.buyer.client.get(`/listings/${listing.id}/certificate`).expect(404);
});
