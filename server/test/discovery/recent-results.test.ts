import { expect, it } from 'vitest';
import { getTitles } from '../support/discovery.js';
import { createDrawnListing, createFilledListing } from '../support/listings.js';
import { clock } from '../support/test-server.js';
import { createUser, getJson } from '../support/users.js';

async function listResults(userOverrides = {}) {
  return (await getJson(await createUser(userOverrides), '/results')).items;
}

it('lists the newest draw first', async () => {
  await createDrawnListing({ title: 'Older' });
  clock.advanceMinutes(1);
  await createDrawnListing({ title: 'Newer' });

  expect(getTitles(await listResults())).toEqual(['Newer', 'Older']);
});

it('agrees with the certificate that a new member can open', async () => {
  const { id, buyer } = await createDrawnListing();
  const certificate = await getJson(await createUser(), `/listings/${id}/certificate`);

  expect(await listResults()).toMatchObject([
    {
      id,
      winnerSpot: certificate.randomValue,
      winnerHandle: buyer.handle,
      providerName: certificate.providerName,
      completedAt: certificate.completedAt,
    },
  ]);
});

it('leaves out a listing whose selection is pending', async () => {
  await createFilledListing();

  expect(await listResults()).toEqual([]);
});

it('hides draws in the other currency', async () => {
  await createDrawnListing();

  expect(await listResults({ country: 'CA' })).toEqual([]);
});
