import { getControl, getText, openScreen } from '../support/app';
import { openCheckout, openListing } from '../support/buying';
import { createRange } from '../support/marketplace';
import { expect, test } from '../support/test';

test('acceptance check 9: a full listing is drawn', async ({ page, marketplace, launchAs }) => {
  const listing = await marketplace.createLiveListing();
  const buyer = await marketplace.createMember({ balanceCents: 5_000 });
  await marketplace.buySpots(buyer, listing, createRange(1, 9));
  await launchAs(buyer);
  await openCheckout(page, listing, [10]);

  await getControl(page, 'Confirm and pay $5.00').click();

  await expect(getText(page, 'You won!')).toBeVisible();
  await getControl(page, 'View certificate').click();
  await expect(getText(page, `@${buyer.user.handle} (you)`)).toBeVisible();
  await getControl(page, 'Back').click();
  await getControl(page, 'View order').click();
  await expect(getControl(page, 'Order', 'heading')).toBeVisible();
  await expect(getText(page, 'Rookie card')).toBeVisible();
});

test("Verify shows the provider's check of the signature", async ({
  page,
  marketplace,
  launchAs,
}) => {
  const listing = await marketplace.createLiveListing();
  const buyer = await marketplace.createMember({ balanceCents: 5_000 });
  await marketplace.buySpots(buyer, listing, createRange(1, 10));
  await marketplace.advanceClock(1);
  await launchAs(await marketplace.createMember());
  await openScreen(page, 'Certificate', { listingId: listing.id });

  await getControl(page, 'Verify').click();

  await expect(page.frameLocator('iframe').getByRole('heading')).toHaveText('Signature is valid');
});

test('a pending selection completes once the random service recovers', async ({
  page,
  marketplace,
  launchAs,
}) => {
  const listing = await marketplace.createLiveListing();
  const buyer = await marketplace.createMember({ balanceCents: 5_000 });
  await marketplace.sendRequest(null, 'POST /dev/random-source', { isFailing: true });
  await marketplace.buySpots(buyer, listing, createRange(1, 10));
  await marketplace.advanceClock(1);
  await launchAs(buyer);
  await openListing(page, listing);
  await expect(getText(page, 'Selection pending')).toBeVisible();

  await marketplace.sendRequest(null, 'POST /dev/random-source', { isFailing: false });
  await marketplace.advanceClock(5 * 60);

  await expect(getText(page, `@${buyer.user.handle}`)).toBeVisible();
  await expect(getControl(page, 'View certificate')).toBeVisible();
});
