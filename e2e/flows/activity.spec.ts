import { getControl, getText } from '../support/app';
import { openSpotPicker } from '../support/buying';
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

test('15 minutes of holding without buying shows the cooldown message', async ({
  page,
  marketplace,
  launchAs,
}) => {
  const listing = await marketplace.createLiveListing();
  const member = await marketplace.createMember();
  for (const spotNumber of [1, 2, 3]) {
    await marketplace.sendRequest(member, `POST /listings/${listing.id}/holds`, {
      spotNumbers: [spotNumber],
    });
    await marketplace.advanceClock(5 * 60);
  }
  await launchAs(member);
  await openSpotPicker(page, listing);

  await getControl(page, 'Spot 7, free').click();

  await expect(
    getText(
      page,
      /^You've held spots here for 15 minutes without buying\. You can pick again in \d minutes/,
    ),
  ).toBeVisible();
  await expect(getControl(page, 'Spot 7, free')).toBeVisible();
});
