import { getControl, getText } from '../support/app';
import { getBalanceCents, openListing } from '../support/buying';
import { createRange } from '../support/marketplace';
import { expect, test } from '../support/test';

test('acceptance check 10: an unfilled listing refunds buyers', async ({
  page,
  marketplace,
  launchAs,
}) => {
  const listing = await marketplace.createLiveListing({
    totalPriceCents: 50_000,
    spotCount: 100,
    durationDays: 1,
  });
  const firstBuyer = await marketplace.createMember({ balanceCents: 15_000 });
  const secondBuyer = await marketplace.createMember({ balanceCents: 5_000 });
  await marketplace.buySpots(firstBuyer, listing, createRange(1, 30));
  await marketplace.buySpots(secondBuyer, listing, createRange(31, 40));

  await marketplace.advanceClock(86_400);

  await launchAs(firstBuyer);
  await openListing(page, listing);
  await expect(getText(page, "Didn't fill")).toBeVisible();
  await expect(getText(page, '$150.00 refunded')).toBeVisible();
  expect(await getBalanceCents(marketplace, firstBuyer)).toBe(15_000);
  expect(await getBalanceCents(marketplace, secondBuyer)).toBe(5_000);
});

test('acceptance check 11: Buy It Now ends the listing', async ({
  page,
  marketplace,
  launchAs,
}) => {
  const listing = await marketplace.createLiveListing();
  const spotBuyer = await marketplace.createMember({ balanceCents: 2_000 });
  await marketplace.buySpots(spotBuyer, listing, [1, 2, 3]);
  await launchAs(await marketplace.createMember({ balanceCents: 6_000 }));
  await openListing(page, listing);

  await getControl(page, 'Buy It Now $60.00').click();
  await getControl(page, 'Pay $60.00').click();

  await expect(getControl(page, 'Order', 'heading')).toBeVisible();
  await expect(getText(page, 'Rookie card')).toBeVisible();
  await launchAs(spotBuyer);
  await openListing(page, listing);
  await expect(getText(page, 'Sold with Buy It Now')).toBeVisible();
  await expect(getText(page, '$15.00 refunded')).toBeVisible();
  expect(await getBalanceCents(marketplace, spotBuyer)).toBe(2_000);
});
