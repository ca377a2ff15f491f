import { act, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/stack';
import { buildActivitySummary } from '../support/activityFixtures';
import { buildDrawnListing } from '../support/buyingFixtures';
import { buildPage, buildWallet } from '../support/fixtures';
import { getRequests, mockRoute, NETWORK_FAILURE } from '../support/mockApi';
import { getCurrentRoute, pressControl, renderApp, renderTab } from '../support/renderApp';

const ABOVE_TABS = { previousRoutes: [{ name: 'Tabs' }] };

function mockSummary(overrides) {
  mockRoute('GET /me/activity', buildActivitySummary(overrides));
}

function waitForActivityBadge(count: number) {
  return screen.findByLabelText(`Activity, ${count} to check`, { includeHiddenElements: true });
}

function waitForResult() {
  return waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'DrawResult',
      params: { listingId: 'listing-1' },
    }),
  );
}

describe('an unseen result', () => {
  beforeEach(() => {
    mockSummary({ unseenResultListingIds: ['listing-1'] });
    mockRoute('GET /listings/listing-1', buildDrawnListing({ ownedSpotCount: 3 }));
  });

  it('opens when the app starts', async () => {
    await renderApp();

    await waitForResult();
  });

  it('waits until the member has left a form', async () => {
    await renderApp('AddFunds', undefined, ABOVE_TABS);
    await waitForActivityBadge(1);
    expect(getCurrentRoute().name).toBe('AddFunds');

    act(() => navigationRef.goBack());

    await waitForResult();
  });

  it('stays closed while the phone is offline', async () => {
    const device = await renderTab('Profile');
    await waitForActivityBadge(1);
    act(() => device.setIsConnected(false));

    await pressControl('Home', 'tab');

    expect(getCurrentRoute().name).toBe('Home');
  });

  it('does not open again when marking it as seen fails', async () => {
    mockRoute('POST /me/entries/listing-1/seen', NETWORK_FAILURE);
    await renderApp();
    await waitFor(() => expect(getRequests('GET /me/activity').length).toBeGreaterThan(1));
    await waitFor(() => expect(getRequests('POST /me/entries/listing-1/seen')).toHaveLength(1));
    await waitForActivityBadge(1);

    await pressControl('Close');

    expect(getCurrentRoute().name).toBe('Home');
  });

  it('is not followed by the other unseen results', async () => {
    mockSummary({ unseenResultListingIds: ['listing-1', 'listing-2'] });
    await renderApp();
    await waitForResult();

    act(() => navigationRef.goBack());

    expect(getCurrentRoute().name).toBe('Home');
  });
});

describe('polling', () => {
  // Only timers are faked, and they keep running, because the mock API uses real I/O.
  beforeEach(() =>
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    }),
  );
  afterEach(() => jest.useRealTimers());

  it('refreshes the wallet on screen when a notification arrives', async () => {
    mockSummary({ latestNotificationId: 'notification-1', actionableOrderCount: 1 });
    mockRoute('GET /wallet', buildWallet({ balanceCents: 12_000 }));
    mockRoute('GET /wallet/transactions', buildPage([]));
    await renderApp('Wallet', undefined, ABOVE_TABS);
    await screen.findByText('$120.00');
    await waitForActivityBadge(1);

    mockRoute('GET /wallet', buildWallet({ balanceCents: 13_500 }));
    mockSummary({ latestNotificationId: 'notification-2' });
    act(() => jest.advanceTimersByTime(15_000));

    expect(await screen.findByText('$135.00')).toBeOnTheScreen();
  });
});
