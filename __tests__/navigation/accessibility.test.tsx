import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { buildEntry } from '../support/activityFixtures';
import { buildHolds, buildSpotGrid } from '../support/buyingFixtures';
import { buildBrowsePage, buildHomeFeed } from '../support/discoveryFixtures';
import { buildListing, buildPage, buildWallet } from '../support/fixtures';
import { mockRoute } from '../support/mockApi';
import { buildShippedOrder } from '../support/orderFixtures';
import { renderApp, renderTab } from '../support/renderApp';
import { buildTransaction } from '../support/walletFixtures';

const listing = buildListing();
const listingParams = { listingId: listing.id };

/** Every native view that responds to a press. */
function listControls() {
  return screen.root.findAll(element => element.type === 'View' && Boolean(element.props.onClick));
}

function getText(element): string {
  return typeof element === 'string' ? element : element.children.map(getText).join('');
}

function describeControl(control) {
  const { role, accessibilityLabel, hitSlop = 0, style } = control.props;
  const { minWidth = 0, minHeight = 0 } = StyleSheet.flatten(style) ?? {};
  // A percentage is a share of the screen's width, which exceeds the control's height.
  const drawnSize = typeof minWidth === 'string' ? minHeight : Math.min(minWidth, minHeight);
  return { role, name: accessibilityLabel ?? getText(control), touchSize: drawnSize + 2 * hitSlop };
}

beforeEach(() => {
  mockRoute('GET /home', buildHomeFeed({ featured: [listing], endingSoon: [listing] }));
  mockRoute('GET /listings', buildBrowsePage([listing]));
  mockRoute('GET /listings/listing-1', listing);
  mockRoute('GET /listings/listing-1/spots', buildSpotGrid({ activeHolds: buildHolds([7]) }));
  mockRoute('GET /me/entries', buildPage([buildEntry()]));
  mockRoute('GET /orders/order-1', buildShippedOrder());
  mockRoute('GET /wallet', buildWallet());
  mockRoute('GET /wallet/transactions', buildPage([buildTransaction()]));
});

it.each([
  ['Sign-in', 'Forgot password?', () => renderApp('SignIn', undefined, { user: null })],
  ['Sign-up', 'Country', () => renderApp('SignUp', undefined, { user: null })],
  ['Home', listing.title, () => renderTab('Home')],
  ['Browse', listing.title, () => renderTab('Browse')],
  ['Activity', listing.title, () => renderTab('Activity')],
  ['Profile', 'Sign out', () => renderTab('Profile')],
  ['Listing Detail', listing.title, () => renderApp('ListingDetail', listingParams)],
  ['Spot Picker', 'Continue', () => renderApp('SpotPicker', listingParams)],
  ['Checkout', listing.title, () => renderApp('Checkout', { ...listingParams, spotNumbers: [7] })],
  ['Create Listing', 'Continue', () => renderApp('CreateListing')],
  ['Order', 'Mark as delivered', () => renderApp('OrderDetail', { orderId: 'order-1' })],
  ['Wallet', 'Withdraw', () => renderApp('Wallet')],
  ['Add Funds', 'PayPal', () => renderApp('AddFunds')],
])(
  'gives every control on %s a role, a name and a 48-point target',
  async (_name, loadedText, renderScreen) => {
    await renderScreen();
    await screen.findAllByText(loadedText);

    const controls = listControls().map(describeControl);

    expect(controls).not.toHaveLength(0);
    expect(
      controls.filter(({ role, name, touchSize }) => !role || !name || touchSize < 48),
    ).toEqual([]);
  },
);
