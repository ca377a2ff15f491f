import { screen } from '@testing-library/react-native';
import { buildSpotGrid } from './buyingFixtures';
import { buildListing } from './fixtures';
import { mockRoute } from './mockApi';
import { renderApp } from './renderApp';

export const GRID_ROUTE = 'GET /listings/listing-1/spots';
export const HOLD_ROUTE = 'POST /listings/listing-1/holds';

/** Opens the picker of a listing with ten spots of 5.00, and waits for its grid. */
export async function renderSpotPicker(grid = {}, listing = {}) {
  mockRoute('GET /listings/listing-1', buildListing({ spotCount: 10, soldCount: 0, ...listing }));
  mockRoute(GRID_ROUTE, buildSpotGrid(grid));
  const device = await renderApp('SpotPicker', { listingId: 'listing-1' });
  await screen.findByText('Lucky dip');
  return device;
}

/** Leaves requests to `route` unanswered until the returned function is called with the response. */
export function deferResponse(route: string) {
  let sendResponse;
  const response = new Promise(resolve => {
    sendResponse = resolve;
  });
  mockRoute(route, () => response);
  return sendResponse;
}
