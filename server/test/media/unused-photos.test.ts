import { expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import {
  deleteUnusedPhotos,
  schedulePhotoDeletion,
} from '../../src/features/media/delete-photos.js';
import { buildListingInput } from '../support/inputs.js';
import { createDraftListing, uploadPhoto } from '../support/listings.js';
import { listStoredFiles } from '../support/photos.js';
import { raceOnLock } from '../support/races.js';
import { clock, db, dependencies } from '../support/test-server.js';
import { createUser } from '../support/users.js';

async function runJobAfterDays(dayCount: number) {
  clock.advanceDays(dayCount);
  await deleteUnusedPhotos(dependencies);
}

it('keeps an unused upload until 7 days have passed', async () => {
  await uploadPhoto(await createUser());

  clock.advanceMilliseconds(-1);
  await runJobAfterDays(7);

  expect(await listStoredFiles()).toHaveLength(2);
});

it('deletes an unused upload after 7 days', async () => {
  await uploadPhoto(await createUser());

  await runJobAfterDays(7);

  expect(await listStoredFiles()).toEqual([]);
});

it('keeps a photo that a draft uses', async () => {
  await createDraftListing();

  await runJobAfterDays(7);

  expect(await listStoredFiles()).toHaveLength(2);
});

it('deletes a photo 7 days after it was removed from a draft', async () => {
  const { id, seller } = await createDraftListing();
  await runJobAfterDays(7);
  await seller.client.patch(`/listings/${id}`).send({ photoUrls: [] }).expect(200);

  await runJobAfterDays(7);

  expect(await listStoredFiles()).toEqual([]);
});

it('deletes the photos of a deleted draft', async () => {
  const { id, seller } = await createDraftListing();
  await runJobAfterDays(7);
  await seller.client.delete(`/listings/${id}`).expect(204);

  await runJobAfterDays(7);

  expect(await listStoredFiles()).toEqual([]);
});

it("keeps a deleted draft's photo that a duplicate uses", async () => {
  const { id, seller, photoUrls } = await createDraftListing();
  await seller.client.post('/listings').send(buildListingInput({ photoUrls })).expect(200);
  await seller.client.delete(`/listings/${id}`).expect(204);

  await runJobAfterDays(7);

  expect(await listStoredFiles()).toHaveLength(2);
});

it("deletes a member's unused photos at once when their deletion is scheduled", async () => {
  const user = await createUser();
  await uploadPhoto(user);

  await runTransaction(db, tx => schedulePhotoDeletion(tx, user.id, clock.getCurrentTime()));
  await deleteUnusedPhotos(dependencies);

  expect(await listStoredFiles()).toEqual([]);
});

it('keeps a due photo whose draft is being saved while the job runs', async () => {
  const seller = await createUser();
  const input = buildListingInput({ photoUrls: [await uploadPhoto(seller)] });
  clock.advanceDays(7);

  // The draft waits to insert its row after it has locked the photo, and the job waits for it.
  await raceOnLock(
    tx => tx.execute('lock table listings in share mode'),
    [
      () => seller.client.post('/listings').send(input).expect(200),
      () => deleteUnusedPhotos(dependencies),
    ],
  );

  expect(await listStoredFiles()).toHaveLength(2);
});
