import { expect, it } from 'vitest';
import { createExtraPool, startExtraInstance } from '../support/instances.js';
import { createLiveListing, createRange, holdSpots, purchaseSpots } from '../support/listings.js';
import { expectBalancedLedger, getStatuses, raceOnLock } from '../support/races.js';
import { db } from '../support/test-server.js';
import { createUser } from '../support/users.js';

/** With index scans, a purchase visits spots in the order held and a release in number order. */
const INDEX_SCAN_OPTIONS = '-c enable_seqscan=off -c enable_bitmapscan=off';

it('does not deadlock when a buyer releases the spots that they are paying for', async () => {
  const listing = await createLiveListing({ spotCount: 1_000, totalPriceCents: 100_000 });
  const { token } = await createUser({ balanceCents: 4_000 });
  const client = await startExtraInstance({ db: createExtraPool({ options: INDEX_SCAN_OPTIONS }) });
  const buyer = { client: client.auth(token, { type: 'bearer' }) };
  await holdSpots(buyer, listing, createRange(981, 1_000)).expect(200);
  await holdSpots(buyer, listing, createRange(1, 20)).expect(200);
  await db.execute('analyze spots');

  const responses = await raceOnLock(
    tx => tx.execute('select from spots where number = 990 for no key update'),
    [
      () => purchaseSpots(buyer, listing, [...createRange(1, 20), ...createRange(981, 1_000)]),
      () => buyer.client.delete(`/listings/${listing.id}/holds`),
    ],
  );

  expect(getStatuses(responses)).toEqual([200, 200]);
  await expectBalancedLedger();
});
