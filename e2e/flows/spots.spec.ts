import { getControl, getText, openScreen } from '../support/app';
import { getBalanceCents, openCheckout, openSpotPicker } from '../support/buying';
import { expect, test } from '../support/test';

test('acceptance check 7: holds expire', async ({ page, marketplace, launchAs }) => {
  const listing = await marketplace.createLiveListing();
  await launchAs(await marketplace.createMember());
  await openSpotPicker(page, listing);
  await getControl(page, 'Spot 7, free').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await launchAs(await marketplace.createMember());
  await openSpotPicker(page, listing);
  await expect(getControl(page, 'Spot 7, held by someone else')).toBeDisabled();

  await marketplace.advanceClock(5 * 60);
  await getControl(page, 'Spot 7, free').click();

  await expect(page.getByRole('timer')).toBeVisible();
  await expect(getControl(page, 'Spot 7, your pick')).toBeVisible();
});

test('acceptance check 8: a purchase debits the wallet', async ({
  page,
  marketplace,
  launchAs,
}) => {
  const listing = await marketplace.createLiveListing();
  await launchAs(await marketplace.createMember({ balanceCents: 2_000 }));
  await openCheckout(page, listing, [2, 5, 9]);

  await getControl(page, 'Confirm and pay $15.00').click();

  await getControl(page, 'Pick spots').click();
  await expect(getControl(page, /owned by you$/)).toHaveText(['2', '5', '9']);
  await openScreen(page, 'Wallet');
  await expect(getText(page, '$5.00')).toBeVisible();
});

test('Retry after a lost purchase response confirms the one payment', async ({
  page,
  marketplace,
  launchAs,
}) => {
  const listing = await marketplace.createLiveListing();
  const buyer = await marketplace.createMember({ balanceCents: 2_000 });
  await launchAs(buyer);
  await openCheckout(page, listing, [2, 5, 9]);
  await page.route('**/purchase', route => route.fetch().then(() => route.abort()), { times: 1 });
  await getControl(page, 'Confirm and pay $15.00').click();
  await expect(getText(page, "We couldn't confirm your payment")).toBeVisible();
  expect(await getBalanceCents(marketplace, buyer)).toBe(500);

  await getControl(page, 'Retry').click();

  await expect(getText(page, 'You own 3')).toBeVisible();
  expect(await getBalanceCents(marketplace, buyer)).toBe(500);
});

test('paying again from a reopened Checkout after a lost response charges once', async ({
  page,
  marketplace,
  launchAs,
}) => {
  const listing = await marketplace.createLiveListing();
  const buyer = await marketplace.createMember({ balanceCents: 4_000 });
  await launchAs(buyer);
  await openCheckout(page, listing, [2, 5, 9]);
  await expect(getControl(page, 'Confirm and pay $15.00')).toBeVisible();
  // Unanswered polls leave the cached grid showing the spots as held.
  await page.route('**/spots', () => {});
  await page.route('**/purchase', route => route.fetch().then(() => route.abort()), { times: 1 });
  await getControl(page, 'Confirm and pay $15.00').click();
  await expect(getText(page, "We couldn't confirm your payment")).toBeVisible();
  await getControl(page, 'Back').click();
  await getControl(page, 'Continue').click();

  await getControl(page, 'Confirm and pay $15.00').click();

  await expect(getText(page, 'You bought spots 2, 5 and 9. Good luck!')).toBeVisible();
  expect(await getBalanceCents(marketplace, buyer)).toBe(2_500);
});

test('a spot sold after its hold expired in Checkout costs nothing', async ({
  page,
  marketplace,
  launchAs,
}) => {
  const listing = await marketplace.createLiveListing();
  const buyer = await marketplace.createMember({ balanceCents: 1_000 });
  await launchAs(buyer);
  await openCheckout(page, listing, [7]);
  await expect(getControl(page, 'Confirm and pay $5.00')).toBeVisible();
  await marketplace.advanceClock(6 * 60);
  await marketplace.buySpots(await marketplace.createMember({ balanceCents: 1_000 }), listing, [7]);

  await getControl(page, 'Hold again').click();

  await expect(getText(page, 'Some spots were taken')).toBeVisible();
  expect(await getBalanceCents(marketplace, buyer)).toBe(1_000);
});

test('Add funds returns to a Checkout that can be paid', async ({
  page,
  marketplace,
  launchAs,
}) => {
  const listing = await marketplace.createLiveListing();
  await launchAs(await marketplace.createMember());
  await openCheckout(page, listing, [2, 5, 9]);

  await getControl(page, 'Add funds').click();
  await getControl(page, 'Add $15.00').click();
  await page.frameLocator('iframe').getByRole('button', { name: /^Pay/ }).click();
  await getControl(page, 'Back to your purchase').click();
  await getControl(page, 'Confirm and pay $15.00').click();

  await expect(getText(page, 'You own 3')).toBeVisible();
});
