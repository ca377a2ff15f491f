import path from 'node:path';
import { getControl, getField, getText, openScreen } from '../support/app';
import { PHOTO_PATH } from '../support/marketplace';
import { choosePhotos } from '../support/selling';
import { expect, test } from '../support/test';

const HEIC_PATH = path.join(__dirname, '../../server/test/media/red-blue.heic');
const TITLE = '2019 Rookie Foil #27';

async function fillListingUntilPricing(page) {
  await getControl(page, 'Sell an item').click();
  await choosePhotos(page, [PHOTO_PATH, HEIC_PATH]);
  await expect(getControl(page, 'Photo 2, uploaded', 'radio')).toBeVisible();
  await getControl(page, 'Continue').click();
  await getField(page, 'Title').fill(TITLE);
  await getControl(page, 'Sports cards', 'radio').click();
  await getControl(page, 'Graded', 'radio').click();
  await getControl(page, 'Continue').click();
  await getField(page, 'Total price').fill('500.00');
  await getField(page, 'Spots').fill('100');
}

test('acceptance check 3: the earnings estimate and spot price are correct', async ({
  page,
  marketplace,
  launchAs,
}) => {
  await launchAs(await marketplace.createMember());

  await fillListingUntilPricing(page);

  await expect(getText(page, '$5.00')).toBeVisible();
  await expect(getText(page, '$435.00')).toBeVisible();
});

test('acceptance check 4: a submitted listing waits for review', async ({
  page,
  marketplace,
  launchAs,
}) => {
  const buyer = await marketplace.createMember();

  await test.step('the submitted listing is pending', async () => {
    await launchAs(await marketplace.createMember());
    await fillListingUntilPricing(page);
    await getField(page, 'Buy It Now price').fill('560');
    await getControl(page, 'Review listing').click();
    await getControl(page, 'Submit for review').click();
    await getControl(page, 'View My Listings').click();
    await expect(getText(page, 'Pending review')).toBeVisible();
  });

  await test.step('another member does not see it', async () => {
    await launchAs(buyer);
    await expect(getText(page, 'No listings yet')).toBeVisible();
  });

  await test.step('a reviewer approves it', async () => {
    await launchAs(await marketplace.getReviewer());
    await openScreen(page, 'ReviewQueue');
    await getText(page, TITLE).click();
    await getControl(page, 'Approve').click();
    await expect(getText(page, 'All caught up')).toBeVisible();
  });

  await test.step('the other member sees it', async () => {
    await launchAs(buyer);
    await expect(getText(page, TITLE).first()).toBeVisible();
  });
});

test('a seller edits and resubmits a rejected listing', async ({ page, marketplace, launchAs }) => {
  const { id, seller } = await marketplace.createPendingListing();
  await launchAs(await marketplace.getReviewer());
  await openScreen(page, 'ReviewDetail', { listingId: id });
  await getControl(page, 'Reject').click();
  await getField(page, 'Reason').fill('Add the year to the title.');
  await getControl(page, 'Reject listing').click();
  await expect(getText(page, 'All caught up')).toBeVisible();

  await launchAs(seller);
  await openScreen(page, 'Tabs', { screen: 'Activity', params: { section: 'listings' } });
  await expect(getText(page, 'Add the year to the title.')).toBeVisible();
  await getControl(page, 'Edit listing').click();
  await getControl(page, 'Continue').click();
  await getField(page, 'Title').fill(TITLE);
  await getControl(page, 'Step 4: Review', 'tab').click();
  await getControl(page, 'Submit for review').click();

  await expect(getText(page, 'Submitted for review')).toBeVisible();
  expect(await marketplace.sendRequest(seller, `GET /listings/${id}`)).toMatchObject({
    state: 'pending',
    title: TITLE,
  });
});
