import { screen, waitFor } from '@testing-library/react-native';
import { buildActivitySummary, buildEntry } from '../../support/activityFixtures';
import { buildDrawnListing, buildFilledListing } from '../../support/buyingFixtures';
import { buildListing, buildPage } from '../../support/fixtures';
import { mockRoute } from '../../support/mockApi';
import { getCurrentRoute, pressControl, renderTab } from '../../support/renderApp';

function renderEntries(entries) {
  mockRoute('GET /me/entries', ({ query }) =>
    buildPage(entries.filter(entry => entry.status === query.status)),
  );
  return renderTab('Activity');
}

describe('My Razzes', () => {
  it('shows the spot numbers, odds and amount paid of an active entry', async () => {
    await renderEntries([buildEntry()]);

    expect(await screen.findByRole('button', { name: /Rookie card/ })).toHaveTextContent(
      /17.*24.*33.*3 in 100 odds.*3 spots · \$15\.00/,
    );
  });

  it('counts the spots that do not fit on the card', async () => {
    const spotNumbers = Array.from({ length: 50 }, (_, index) => index + 1);

    await renderEntries([buildEntry({ spotNumbers })]);

    expect(await screen.findByText('+43')).toBeOnTheScreen();
  });

  it('marks a filled listing as pending', async () => {
    await renderEntries([buildEntry({ listing: buildFilledListing() })]);

    expect(await screen.findByText('Selection pending')).toBeOnTheScreen();
  });

  it('shows the winning spot under Won', async () => {
    await renderEntries([buildEntry({ status: 'won', listing: buildDrawnListing() })]);

    await pressControl('Won', 'radio');

    expect(await screen.findByText('Won with spot 17')).toBeOnTheScreen();
  });

  it('shows the refund under Ended', async () => {
    const listing = buildListing({ state: 'ended_unfilled' });
    await renderEntries([buildEntry({ status: 'ended', listing, refundedCents: 1_500 })]);

    await pressControl('Ended', 'radio');

    expect(await screen.findByText('$15.00 refunded to your wallet')).toBeOnTheScreen();
  });

  it('shows no odds once the spots cannot win', async () => {
    const listing = buildListing({ state: 'ended_unfilled' });
    await renderEntries([buildEntry({ status: 'ended', listing })]);

    await pressControl('Ended', 'radio');

    expect(await screen.findByRole('button', { name: /Rookie card/ })).not.toHaveTextContent(
      /odds/,
    );
  });

  it('marks a lost draw as not picked', async () => {
    const listing = buildListing({ state: 'drawn', winnerSpot: 58 });
    await renderEntries([buildEntry({ status: 'ended', listing })]);

    await pressControl('Ended', 'radio');

    expect(await screen.findByText('Not picked')).toBeOnTheScreen();
  });

  it.each([
    ['ListingDetail', 'live'],
    ['DrawResult', 'drawn'],
  ])('opens %s for a %s listing', async (name, state) => {
    await renderEntries([buildEntry({ listing: buildListing({ state }) })]);

    await pressControl(/Rookie card/);

    expect(getCurrentRoute()).toMatchObject({ name, params: { listingId: 'listing-1' } });
  });

  it('leads to Browse when it is empty', async () => {
    await renderEntries([]);

    await pressControl('Browse listings');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Browse'));
  });

  it('offers the first unseen result', async () => {
    mockRoute(
      'GET /me/activity',
      buildActivitySummary({ unseenResultListingIds: ['listing-7', 'listing-8'] }),
    );
    await renderEntries([]);

    await pressControl('See result');

    expect(getCurrentRoute()).toMatchObject({
      name: 'DrawResult',
      params: { listingId: 'listing-7' },
    });
  });
});

describe('the sections', () => {
  it('start at the one that the section parameter names', async () => {
    mockRoute('GET /me/listings', buildPage([]));

    await renderTab('Activity', { section: 'listings' });

    expect(await screen.findByText('Nothing listed yet')).toBeOnTheScreen();
  });

  it('change with the segmented control', async () => {
    mockRoute('GET /orders', buildPage([]));
    await renderTab('Activity');

    await pressControl('Orders', 'tab');

    expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
  });

  it('each show a badge, and the tab shows their sum', async () => {
    mockRoute(
      'GET /me/activity',
      buildActivitySummary({
        unseenResultListingIds: ['listing-1'],
        actionableOrderCount: 2,
        rejectedListingCount: 4,
      }),
    );

    await renderTab('Activity');

    const tabs = await screen.findAllByRole('tab', { name: /to check/ });
    expect(tabs.map(tab => tab.props.accessibilityLabel)).toEqual([
      'My Razzes, 1 to check',
      'Orders, 2 to check',
      'My Listings, 4 to check',
      'Activity, 7 to check',
    ]);
  });
});

it('opens Notifications from the bell, which states the unread count', async () => {
  mockRoute('GET /me/activity', buildActivitySummary({ unreadNotificationCount: 3 }));
  await renderTab('Activity');

  await pressControl('Notifications, 3 unread');

  expect(getCurrentRoute().name).toBe('Notifications');
});
