import { screen } from '@testing-library/react-native';
import { buildListing } from '../support/fixtures';
import { mockRoute } from '../support/mockApi';
import { pressControl, renderApp } from '../support/renderApp';

it('recovers from a response that cannot be rendered', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  mockRoute('GET /listings/listing-1', buildListing({ seller: null }));
  await renderApp('ListingDetail', { listingId: 'listing-1' });
  await screen.findByText('Something went wrong');
  mockRoute('GET /listings/listing-1', buildListing());

  await pressControl('Restart Spotlot');

  expect(await screen.findByText('Sharp corners.')).toBeOnTheScreen();
});
