import { getControl, getText } from '../support/app';
import { createRange } from '../support/marketplace';
import { expect, test } from '../support/test';

test('a member who was away sees the result once, on their next visit', async ({
  page,
  marketplace,
  launchAs,
}) => {
  const listing = await marketplace.createLiveListing();
  const buyer = await marketplace.createMember({ balanceCents: 5_000 });
  await marketplace.buySpots(buyer, listing, createRange(1, 10));
  await marketplace.advanceClock(1);
  const seenResponse = page.waitForResponse(`**/me/entries/${listing.id}/seen`);

  await launchAs(buyer);
  await expect(getText(page, 'You won!')).toBeVisible();
  await seenResponse;
  await page.reload();

  // The remaining item is the order, which needs an address.
  await getControl(page, 'Activity, 1 to check', 'tab').click();
  await getControl(page, 'Won', 'radio').click();
  await expect(getText(page, /^Won with spot \d+$/)).toBeVisible();
});

test('a notification opens its subject and becomes read', async ({
  page,
  marketplace,
  launchAs,
}) => {
  const listing = await marketplace.createLiveListing();
  const buyer = await marketplace.createMember({ balanceCents: 2_000 });
  await marketplace.buySpots(buyer, listing, [4, 7]);
  await launchAs(buyer);

  await getControl(page, 'Notifications, 1 unread').click();
  await getControl(page, /^Unread, Spots confirmed/).click();

  await expect(getControl(page, 'Rookie card', 'heading')).toBeVisible();
  await getControl(page, 'Back').click();
  await expect(getControl(page, /^Spots confirmed/)).toBeVisible();
});
