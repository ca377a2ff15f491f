import { expect, it } from 'vitest';
import { createFailingDraw, createPendingListing } from '../support/listings.js';
import { createDisputedOrder, decideDispute } from '../support/orders.js';
import { createPaidSeller, createPayout } from '../support/payments.js';
import { createReviewer, createUser, getJson } from '../support/users.js';

const EMPTY_COUNTS = { listingCount: 0, payoutCount: 0, disputeCount: 0, failingDrawCount: 0 };

const getQueueCounts = async () => getJson(await createReviewer(), '/staff/queues');

it('counts pending listings in both currencies', async () => {
  await createPendingListing();
  await createPendingListing({ seller: await createUser({ country: 'CA' }) });

  expect(await getQueueCounts()).toEqual({ ...EMPTY_COUNTS, listingCount: 2 });
});

it('counts a first payout', async () => {
  await createPayout(await createPaidSeller());

  expect(await getQueueCounts()).toEqual({ ...EMPTY_COUNTS, payoutCount: 1 });
});

it('counts open disputes only', async () => {
  await createDisputedOrder();
  await decideDispute(await createReviewer(), await createDisputedOrder(), 'dismiss').expect(200);

  expect(await getQueueCounts()).toEqual({ ...EMPTY_COUNTS, disputeCount: 1 });
});

it('counts a failing draw', async () => {
  await createFailingDraw();

  expect(await getQueueCounts()).toEqual({ ...EMPTY_COUNTS, failingDrawCount: 1 });
});
