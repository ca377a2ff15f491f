import { getControl, getText } from '../support/app';
import { openSpotPicker } from '../support/buying';
import { expect, test } from '../support/test';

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
