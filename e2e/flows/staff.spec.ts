import { getControl, getField, getText, openScreen } from '../support/app';
import { openSpotPicker } from '../support/buying';
import { createRange } from '../support/marketplace';
import { expect, test } from '../support/test';

async function createFailingDraw(marketplace) {
  const listing = await marketplace.createLiveListing();
  const buyer = await marketplace.createMember({ balanceCents: 5_000 });
  await marketplace.sendRequest(null, 'POST /dev/random-source', { isFailing: true });
  await marketplace.buySpots(buyer, listing, createRange(1, 10));
  await marketplace.advanceClock(1);
  return { listing, buyer };
}

test('a reviewer retries a failing draw', async ({ page, marketplace, launchAs }) => {
  const { listing, buyer } = await createFailingDraw(marketplace);
  await launchAs(await marketplace.getReviewer());
  await openScreen(page, 'StaffHome');
  await getControl(page, /^Failing draws/).click();
  await marketplace.sendRequest(null, 'POST /dev/random-source', { isFailing: false });

  await getControl(page, 'Retry now').click();

  await expect(getText(page, 'No failing draws')).toBeVisible();
  expect(await marketplace.sendRequest(buyer, `GET /listings/${listing.id}`)).toMatchObject({
    state: 'drawn',
  });
});

test('a reviewer cancels a draw that has failed for 24 hours', async ({
  page,
  marketplace,
  launchAs,
}) => {
  const { buyer } = await createFailingDraw(marketplace);
  await marketplace.advanceClock(24 * 60 * 60);
  await launchAs(await marketplace.getReviewer());
  await openScreen(page, 'FailingDraws');

  await getControl(page, 'Cancel and refund').click();
  await getControl(page, 'Service outage', 'radio').click();
  await getControl(page, 'Refund every buyer').click();

  await expect(getText(page, 'No failing draws')).toBeVisible();
  await launchAs(buyer);
  await getControl(page, 'Activity', 'tab').click();
  await getControl(page, 'Ended', 'radio').click();
  await expect(getText(page, '$50.00 refunded to your wallet')).toBeVisible();
});

test('a member whom a reviewer suspends is told why they cannot buy', async ({
  page,
  marketplace,
  launchAs,
}) => {
  const listing = await marketplace.createLiveListing();
  const member = await marketplace.createMember();
  await launchAs(await marketplace.getReviewer());
  await openScreen(page, 'MemberLookup');
  await getField(page, 'Handle or email').fill(member.user.email);
  await getControl(page, 'Find member').click();

  await getControl(page, 'Suspend member').click();
  await getField(page, 'Reason').fill('Stolen photos');
  await getControl(page, 'Suspend').click();
  await expect(getControl(page, 'Reinstate member')).toBeVisible();

  await launchAs(member);
  await openSpotPicker(page, listing);
  await getControl(page, 'Spot 7, free').click();
  await expect(getText(page, 'Your account is suspended: Stolen photos')).toBeVisible();
});

test("a reviewer cancels a suspended seller's live listing in the other currency", async ({
  page,
  marketplace,
  launchAs,
}) => {
  const reviewer = await marketplace.getReviewer();
  const seller = await marketplace.createMember({ country: 'CA' });
  await marketplace.createLiveListing({ seller });
  await marketplace.sendRequest(reviewer, `POST /staff/members/${seller.user.id}/suspend`, {
    reason: 'Stolen photos',
  });
  await launchAs(reviewer);
  await openScreen(page, 'MemberDetail', { userId: seller.user.id });

  await getControl(page, 'Review live listings').click();
  await getText(page, 'Rookie card').click();
  await getControl(page, 'Cancel listing').click();
  await getField(page, 'Reason').fill('Stolen photos');
  await getControl(page, 'Cancel and refund').click();

  await getControl(page, 'Back').click();
  await expect(getText(page, 'No live listings')).toBeVisible();
});

test('a reinstatement appears in the audit log with its reason', async ({
  page,
  marketplace,
  launchAs,
}) => {
  const reviewer = await marketplace.getReviewer();
  const { user } = await marketplace.createMember();
  await marketplace.sendRequest(reviewer, `POST /staff/members/${user.id}/suspend`, {
    reason: 'Stolen photos',
  });
  await launchAs(reviewer);
  await openScreen(page, 'MemberDetail', { userId: user.id });

  await getControl(page, 'Reinstate member').click();
  await getField(page, 'Reason').fill('The photos were their own');
  await getControl(page, 'Reinstate').click();
  await expect(getControl(page, 'Suspend member')).toBeVisible();

  await openScreen(page, 'AuditLog');
  await expect(getText(page, 'Reinstated a member')).toBeVisible();
  await expect(getText(page, 'The photos were their own')).toBeVisible();
});
