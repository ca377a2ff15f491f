import { expect, it } from 'vitest';
import { createLiveListing, holdSpots, purchaseSpots } from '../support/listings.js';
import { clock } from '../support/test-server.js';
import { createUser } from '../support/users.js';

/** Holds spot 1 at 12:00, 12:05 and 12:10, and leaves the clock at 12:10. */
async function holdThreeTimes() {
  const listing = await createLiveListing();
  const buyer = await createUser({ balanceCents: 1_000 });
  for (const time of ['12:00', '12:05', '12:10']) {
    clock.setTime(`2027-01-10T${time}Z`);
    await holdSpots(buyer, listing, [1]).expect(200);
  }
  return { listing, buyer };
}

it.each([
  ['12:14:59', 200],
  ['12:15:00', 429],
  ['12:19:59', 429],
  ['12:20:00', 200],
])('answers a hold at %s with %i after holding since 12:00', async (time, expectedStatus) => {
  const { listing, buyer } = await holdThreeTimes();

  clock.setTime(`2027-01-10T${time}Z`);

  await holdSpots(buyer, listing, [2]).expect(expectedStatus);
});

it('starts the pause when the last hold ends', async () => {
  const { listing, buyer } = await holdThreeTimes();
  clock.advanceMinutes(4);
  await holdSpots(buyer, listing, [2]);

  clock.advanceMinutes(6);
  const { body } = await holdSpots(buyer, listing, [2]);

  expect(body.message).toContain('You can pick again in 4 minutes.');
});

it('restarts the count after a purchase', async () => {
  const { listing, buyer } = await holdThreeTimes();
  await purchaseSpots(buyer, listing, [1]);

  clock.advanceMinutes(5);

  await holdSpots(buyer, listing, [2]).expect(200);
});

it('does not count the time after the last hold was released', async () => {
  const { listing, buyer } = await holdThreeTimes();
  clock.advanceMinutes(2);
  await buyer.client.delete(`/listings/${listing.id}/holds/1`);

  clock.advanceMinutes(4);

  await holdSpots(buyer, listing, [1]).expect(200);
});

it('does not restart the count when a hold is released and taken again', async () => {
  const { listing, buyer } = await holdThreeTimes();
  await buyer.client.delete(`/listings/${listing.id}/holds/1`);
  await holdSpots(buyer, listing, [1]);

  clock.advanceMinutes(5);

  await holdSpots(buyer, listing, [1]).expect(429);
});

it('leaves other listings available during the pause', async () => {
  const { buyer } = await holdThreeTimes();

  clock.advanceMinutes(5);

  await holdSpots(buyer, await createLiveListing(), [1]).expect(200);
});
