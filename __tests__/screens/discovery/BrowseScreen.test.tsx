import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildBrowsePage } from '../../support/discoveryFixtures';
import { buildListing } from '../../support/fixtures';
import { getRequests, mockRoute, SERVER_ERROR } from '../../support/mockApi';
import { fillField, pressControl, renderTab } from '../../support/renderApp';

const CARD = buildListing({ id: 'card', title: 'Rookie card' });
const JERSEY = buildListing({ id: 'jersey', title: 'Signed jersey' });

/** Lists CARD without filters, and answers any search or category with `filteredResponse`. */
async function renderBrowse(filteredResponse = buildBrowsePage([JERSEY])) {
  mockRoute('GET /listings', ({ query }) =>
    query.q || query.category ? filteredResponse : buildBrowsePage([CARD]),
  );
  const device = await renderTab('Browse');
  await screen.findByText('Rookie card');
  return device;
}

function getLastQuery() {
  return getRequests('GET /listings').at(-1).query;
}

async function submitAndClearSearch(text: string) {
  await fillField('Search listings', text);
  fireEvent(screen.getByLabelText('Search listings'), 'submitEditing');
  await pressControl('Clear search');
}

describe('search', () => {
  it('searches without the Search key being pressed', async () => {
    await renderBrowse();

    await fillField('Search listings', ' jersey ');

    await screen.findByText('Signed jersey');
    expect(getLastQuery()).toEqual({ q: 'jersey', sort: 'ending_soon', page: '1' });
  });

  it('keeps the previous results while the next are loading', async () => {
    let resolveResponse;
    await renderBrowse(new Promise(resolve => (resolveResponse = resolve)));

    await fillField('Search listings', 'jersey');
    await screen.findByLabelText('Updating results');

    expect(screen.getByText('Rookie card')).toBeOnTheScreen();
    resolveResponse(buildBrowsePage([JERSEY]));
    await screen.findByText('Signed jersey');
  });

  it('replaces the previous results when the search fails', async () => {
    await renderBrowse(SERVER_ERROR);

    await fillField('Search listings', 'jersey');

    await screen.findByText("That didn't load");
    expect(screen.queryByText('Rookie card')).toBeNull();
  });

  it('says when it shows similar spellings', async () => {
    await renderBrowse(buildBrowsePage([JERSEY], { isApproximate: true }));

    await fillField('Search listings', 'jersy');

    expect(
      await screen.findByText('No exact matches. Showing similar spellings.'),
    ).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('requests the selected category', async () => {
    await renderBrowse();

    await pressControl('Memorabilia', 'radio');

    await waitFor(() => expect(getLastQuery().category).toBe('memorabilia'));
  });

  it('requests the sort chosen in the sheet', async () => {
    await renderBrowse();

    await pressControl('Sort by: Ending soon');
    await pressControl(/^Price/, 'radio');

    await waitFor(() => expect(getLastQuery().sort).toBe('price'));
  });

  it('clears the search and category from "Nothing matches"', async () => {
    await renderBrowse(buildBrowsePage([]));
    await pressControl('Tickets', 'radio');
    await fillField('Search listings', 'jersey');
    await screen.findByText('Nothing matches');

    await pressControl('Clear filters');

    expect(await screen.findByText('Rookie card')).toBeOnTheScreen();
    expect(screen.getByLabelText('Search listings')).toHaveDisplayValue('');
  });
});

describe('paging', () => {
  it('shows a listing once when the next page repeats it', async () => {
    mockRoute('GET /listings', ({ query }) =>
      query.page === '1'
        ? buildBrowsePage([CARD], { nextPage: 2 })
        : buildBrowsePage([CARD, JERSEY]),
    );
    await renderTab('Browse');

    fireEvent(await screen.findByText('Rookie card'), 'endReached');

    await screen.findByText('Signed jersey');
    expect(screen.getAllByText('Rookie card')).toHaveLength(1);
  });

  it('marks a capped count with a plus sign', async () => {
    mockRoute(
      'GET /listings',
      buildBrowsePage([CARD], { matchCount: { value: 500, isCapped: true } }),
    );

    await renderTab('Browse');

    expect(await screen.findByText('500+ live listings')).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  it('repeats a submitted search', async () => {
    await renderBrowse();
    await submitAndClearSearch('jersey');

    await pressControl('jersey');

    expect(screen.getByLabelText('Search listings')).toHaveDisplayValue('jersey');
  });

  it('keeps a search that led to a listing across a restart', async () => {
    const { storedItems } = await renderBrowse();
    await fillField('Search listings', 'jersey');
    await pressControl(/Signed jersey/);
    await waitFor(() => expect(storedItems.get('persist:recentSearches')).toContain('jersey'));

    await screen.unmountAsync();
    await renderTab('Browse', undefined, { device: { storedItems } });

    expect(await screen.findByRole('button', { name: 'jersey' })).toBeOnTheScreen();
  });

  it('removes them on "Clear"', async () => {
    await renderBrowse();
    await submitAndClearSearch('jersey');

    await pressControl('Clear recent searches');

    expect(screen.queryByText('Recent searches')).toBeNull();
  });
});
