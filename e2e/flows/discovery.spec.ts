import { getControl, getField, getText, openScreen } from '../support/app';
import { createRange } from '../support/marketplace';
import { expect, test } from '../support/test';

test('acceptance check 2: a new account starts empty', async ({ page, marketplace, launchAs }) => {
  await launchAs(await marketplace.createMember());

  await expect(getText(page, 'No listings yet')).toBeVisible();
  await expect(getControl(page, 'Wallet, $0.00')).toBeVisible();
});

test('a misspelt search finds a listing and is remembered after a restart', async ({
  page,
  marketplace,
  launchAs,
}) => {
  await marketplace.createLiveListing({ title: 'Montréal jersey' });
  await marketplace.createLiveListing({ title: 'Pokemon box' });
  await launchAs(await marketplace.createMember());

  await getControl(page, 'Search cards, tickets and more').click();
  await expect(getField(page, 'Search listings')).toBeFocused();
  await page.keyboard.type('montreal jersy');
  await expect(getText(page, 'No exact matches. Showing similar spellings.')).toBeVisible();
  await expect(getText(page, '1 live listing')).toBeVisible();
  await getControl(page, /Montréal jersey/).click();
  await page.waitForFunction(() => localStorage['persist:recentSearches']?.includes('jersy'));

  await page.reload();
  await getControl(page, 'Browse', 'tab').click();

  await expect(getControl(page, 'montreal jersy')).toBeVisible();
});

test('Browse filters and sorts the listings that See all opens', async ({
  page,
  marketplace,
  launchAs,
}) => {
  await marketplace.createLiveListing({ title: 'Base card', totalPriceCents: 1_000 });
  await marketplace.createLiveListing({ title: 'Foil card', totalPriceCents: 9_000 });
  await launchAs(await marketplace.createMember());
  const titles = getText(page, /^(Base|Foil) card$/);

  await getControl(page, 'See all: Just listed').click();
  await expect(titles).toHaveText(['Foil card', 'Base card']);

  await getControl(page, 'Memorabilia', 'radio').click();
  await expect(getText(page, 'Nothing matches')).toBeVisible();
  await getControl(page, 'Clear filters').click();
  await getControl(page, 'Sort by: Newest').click();
  await getControl(page, /^Price/, 'radio').click();

  await expect(titles).toHaveText(['Base card', 'Foil card']);
});

test('a watcher is notified when the listing is almost full', async ({
  page,
  marketplace,
  launchAs,
}) => {
  const listing = await marketplace.createLiveListing();
  await launchAs(await marketplace.createMember());
  await openScreen(page, 'ListingDetail', { listingId: listing.id });
  await getControl(page, 'Add to watchlist').click();
  await expect(getText(page, 'Added to your watchlist')).toBeVisible();

  const buyer = await marketplace.createMember({ balanceCents: 4_000 });
  await marketplace.buySpots(buyer, listing, createRange(1, 8));
  await marketplace.advanceClock(1);
  await openScreen(page, 'Notifications');

  await expect(getText(page, '"Rookie card" is almost full, with 2 spots left.')).toBeVisible();
});
