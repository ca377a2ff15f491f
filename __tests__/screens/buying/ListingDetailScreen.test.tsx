import { act, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { buildDrawnListing, buildFilledListing } from '../../support/buyingFixtures';
import { buildListing, buildUser } from '../../support/fixtures';
import { mockRoute } from '../../support/mockApi';
import { getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';

const LISTING_ROUTE = 'GET /listings/listing-1';

const buildOwnListing = overrides => buildListing({ isSeller: true, canBuy: false, ...overrides });

function renderListing(listing = buildListing(), options = {}) {
  mockRoute(LISTING_ROUTE, listing);
  return renderApp('ListingDetail', { listingId: 'listing-1' }, options);
}

it('shows the prices, progress and time left of a live listing', async () => {
  await renderListing();

  expect(await screen.findByText('62 of 100 spots sold')).toBeOnTheScreen();
  expect(screen.getByText('$5.00')).toBeOnTheScreen();
  expect(screen.getByText('$500.00')).toBeOnTheScreen();
  expect(screen.getByText('2d 4h')).toBeOnTheScreen();
});

it("shows the event date in the phone's time zone", async () => {
  await renderListing(buildListing({ eventStartsAt: '2027-02-14T00:30:00.000Z' }));

  expect(await screen.findByText('Feb 13, 2027, 7:30 PM')).toBeOnTheScreen();
});

it.each([
  ['SpotPicker', 'Pick spots', buildListing(), { listingId: 'listing-1' }],
  ['SellerProfile', /@cardvault/, buildListing(), { userId: 'seller-1' }],
  ['PhotoViewer', /^Photo 1 of 1/, buildListing(), { initialIndex: 0 }],
  ['Certificate', 'View certificate', buildDrawnListing(), { listingId: 'listing-1' }],
  ['DrawResult', 'View result', buildDrawnListing(), { listingId: 'listing-1' }],
  ['OrderDetail', 'View order', buildDrawnListing({ orderId: 'order-1' }), { orderId: 'order-1' }],
  [
    'CreateListing',
    'Edit listing',
    buildOwnListing({ state: 'draft', canEdit: true }),
    { mode: 'edit' },
  ],
])('opens %s from %s', async (name, buttonName, listing, params) => {
  await renderListing(listing);

  await pressControl(buttonName);

  expect(getCurrentRoute()).toMatchObject({ name, params });
});

it.each([
  ['Browse', 'Browse live listings', buildListing({ state: 'ended_unfilled', canBuy: false })],
  ['Activity', 'Manage in My Listings', buildOwnListing()],
])('returns to the %s tab from %s', async (tabName, buttonName, listing) => {
  await renderListing(listing, { previousRoutes: [{ name: 'Tabs' }] });

  await pressControl(buttonName);

  await waitFor(() => expect(getCurrentRoute().name).toBe(tabName));
});

it('opens Review Detail for a reviewer', async () => {
  await renderListing(buildListing(), { user: buildUser({ isReviewer: true }) });

  await pressControl(/Reviewer tools/);

  expect(getCurrentRoute().name).toBe('ReviewDetail');
});

it('withdraws a pending listing before editing it', async () => {
  await renderListing(buildOwnListing({ state: 'pending', canWithdraw: true }));
  mockRoute('POST /listings/listing-1/withdraw', buildOwnListing({ state: 'draft' }));
  await pressControl('Edit listing');

  await pressControl('Withdraw and edit');

  await waitFor(() => expect(getCurrentRoute().name).toBe('CreateListing'));
});

it('shows the seller why a listing was rejected', async () => {
  await renderListing(
    buildOwnListing({ state: 'rejected', rejectReason: 'The photo is blurred.' }),
  );

  expect(await screen.findByText('The photo is blurred.')).toBeOnTheScreen();
});

it.each([
  ['to its seller', buildOwnListing()],
  ['past endsAt', buildListing({ endsAt: '2027-01-10T16:59:00.000Z' })],
])('offers no purchase of a live listing %s', async (_, listing) => {
  await renderListing(listing);

  await screen.findByText('Sharp corners.');

  expect(screen.queryByRole('button', { name: /Pick spots|Buy It Now/ })).toBeNull();
});

it('replaces "Selection pending" with the winner by itself', async () => {
  await renderListing(buildFilledListing());
  await screen.findByText('Selection pending');

  mockRoute(LISTING_ROUTE, buildDrawnListing());

  expect(await screen.findByText('@maya_k')).toBeOnTheScreen();
  expect(screen.getByText('Spot 17 was picked at random.')).toBeOnTheScreen();
});

it.each(['ended_unfilled', 'sold_bin', 'cancelled'])(
  "shows the viewer's refund when %s",
  async state => {
    await renderListing(
      buildListing({ state, canBuy: false, ownedSpotCount: 2, paidCents: 1_000, isRefunded: true }),
    );

    expect(await screen.findByText('$10.00 refunded')).toBeOnTheScreen();
  },
);

it('shows the public reason for a cancellation', async () => {
  await renderListing(
    buildListing({ state: 'cancelled', canBuy: false, cancelReason: 'Counterfeit item.' }),
  );

  expect(await screen.findByText(/Reason: Counterfeit item\./)).toBeOnTheScreen();
});

it.each(['live', 'ended_unfilled'])(
  'shows the ticket in "How selection works" when %s',
  async state => {
    await renderListing(buildListing({ state }));

    await pressControl(/How selection works/);

    expect(await screen.findByText('ticket-1')).toBeOnTheScreen();
  },
);

it('shares a link to the listing', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderListing();

  await pressControl('Share');

  expect(shareSpy).toHaveBeenCalledWith({
    message: 'Rookie card on Spotlot: spotlot://listings/listing-1',
  });
});

it('disables both purchases while offline', async () => {
  const device = await renderListing();
  await screen.findByText('Sharp corners.');

  act(() => device.setIsConnected(false));

  expect(screen.getByRole('button', { name: 'Pick spots' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Buy It Now $560.00' })).toBeDisabled();
});

it('disables both purchases during self-exclusion and says why', async () => {
  const user = buildUser({ selfExcludedUntil: '2027-01-11T17:00:00.000Z' });

  await renderListing(buildListing(), { user });

  expect(await screen.findByText("You're taking a break")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pick spots' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Buy It Now $560.00' })).toBeDisabled();
});

it('tells a suspended member why buying is blocked', async () => {
  await renderListing(buildListing(), { user: buildUser({ suspensionReason: 'Chargebacks.' }) });

  expect(await screen.findByText(/Chargebacks\./)).toBeOnTheScreen();
});

it('shows the seller the Buy It Now price', async () => {
  await renderListing(buildOwnListing());

  expect(await screen.findByText('$560.00')).toBeOnTheScreen();
});
