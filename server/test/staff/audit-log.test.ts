import { expect, it } from 'vitest';
import { cancelAsReviewer, createLiveListing } from '../support/listings.js';
import { createDisputedOrder, decideDispute } from '../support/orders.js';
import { createPaidSeller, createPayout, releasePayout } from '../support/payments.js';
import { listStaffActions } from '../support/staff.js';
import { createReviewer } from '../support/users.js';

it('lists listing decisions newest first, with actor, title and reason', async () => {
  const reviewer = await createReviewer();
  const listing = await createLiveListing({ reviewer });

  await cancelAsReviewer(reviewer, listing, 'Counterfeit').expect(200);

  const commonFields = {
    actor: { handle: reviewer.handle },
    listingTitle: 'Rookie card',
    member: null,
  };
  expect(await listStaffActions(reviewer)).toMatchObject([
    { ...commonFields, type: 'listing_cancelled', reason: 'Counterfeit' },
    { ...commonFields, type: 'listing_approved', reason: null },
  ]);
});

it("describes a dispute decision by its order's listing", async () => {
  const reviewer = await createReviewer();

  await decideDispute(reviewer, await createDisputedOrder(), 'dismiss').expect(200);

  const [action] = await listStaffActions(reviewer);
  expect(action).toMatchObject({ type: 'dispute_dismissed', listingTitle: 'Rookie card' });
});

it('describes a payout decision by its member', async () => {
  const reviewer = await createReviewer();
  const seller = await createPaidSeller();

  await releasePayout(reviewer, await createPayout(seller));

  const [action] = await listStaffActions(reviewer);
  expect(action).toMatchObject({ type: 'payout_released', member: { handle: seller.handle } });
});
