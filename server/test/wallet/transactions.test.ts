import { expect, it } from 'vitest';
import { createLiveListing, holdAndPurchaseSpots } from '../support/listings.js';
import { createBuyItNowOrder, createDeliveredOrder } from '../support/orders.js';
import {
  createPendingTopup,
  getLatestTransaction,
  listTransactions,
  visitReturnUrl,
} from '../support/payments.js';
import { paymentProvider } from '../support/test-server.js';
import { addFunds, createUser } from '../support/users.js';

it('links a spot purchase to its listing', async () => {
  const buyer = await createUser({ balanceCents: 2_000 });
  const listing = await createLiveListing();

  await holdAndPurchaseSpots(buyer, listing, [1, 2, 3]);

  expect(await getLatestTransaction(buyer)).toMatchObject({
    spotCount: 3,
    listingId: listing.id,
    listingTitle: 'Rookie card',
    orderId: null,
  });
});

it('links a Buy It Now payment to its order', async () => {
  const order = await createBuyItNowOrder();

  expect(await getLatestTransaction(order.buyer)).toMatchObject({
    type: 'bin_purchase',
    orderId: order.id,
  });
});

it('links earnings to their order', async () => {
  const order = await createDeliveredOrder();

  expect(await getLatestTransaction(order.seller)).toMatchObject({
    type: 'earning',
    orderId: order.id,
  });
});

it('keeps the position of a top-up that settles after a later one', async () => {
  const user = await createUser();
  const earlierTopup = await createPendingTopup(user, 1_000);
  await addFunds(user, 2_000);

  paymentProvider.approveOrder(earlierTopup.id);
  await visitReturnUrl(earlierTopup);

  expect(await listTransactions(user)).toMatchObject([
    { amountCents: 2_000, balanceAfterCents: 2_000 },
    { amountCents: 1_000, balanceAfterCents: 3_000 },
  ]);
});

it("leaves out other members' transactions", async () => {
  await createUser({ balanceCents: 1_000 });

  expect(await listTransactions(await createUser())).toEqual([]);
});
