import { screen } from '@testing-library/react-native';
import { buildRecentResult } from '../../support/discoveryFixtures';
import { buildPage } from '../../support/fixtures';
import { mockRoute } from '../../support/mockApi';
import { getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';

function renderResults(results) {
  mockRoute('GET /results', buildPage(results));
  return renderApp('RecentResults');
}

it('says that there are no results yet', async () => {
  await renderResults([]);

  expect(await screen.findByText('No results yet')).toBeOnTheScreen();
});

it.each([
  ['maya_k', 'Winner: @maya_k'],
  [null, 'Winner: Former member'],
])('shows the winner handle %s as "%s"', async (winnerHandle, expectedText) => {
  await renderResults([buildRecentResult({ winnerHandle })]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('names the source that signed a result', async () => {
  await renderResults([buildRecentResult({ providerName: 'Example source' })]);

  expect(await screen.findByText('Signed by Example source')).toBeOnTheScreen();
});

it('opens the certificate of a result', async () => {
  await renderResults([buildRecentResult()]);

  await pressControl(/Rookie card/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'Certificate',
    params: { listingId: 'listing-1' },
  });
});
