import { screen, waitFor } from '@testing-library/react-native';
import { buildActivitySummary, buildNotification } from '../../support/activityFixtures';
import { buildPage } from '../../support/fixtures';
import { getRequests, mockRoute, SERVER_ERROR } from '../../support/mockApi';
import { getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';

function renderNotifications(notifications) {
  const unreadNotificationCount = notifications.filter(({ read }) => !read).length;
  mockRoute('GET /notifications', buildPage(notifications));
  mockRoute('GET /me/activity', buildActivitySummary({ unreadNotificationCount }));
  return renderApp('Notifications', undefined, { previousRoutes: [{ name: 'Tabs' }] });
}

it('groups notifications by day', async () => {
  await renderNotifications([
    buildNotification({ id: 'notification-3' }),
    buildNotification({ id: 'notification-2' }),
    buildNotification({ createdAt: '2027-01-09T17:00:00.000Z' }),
  ]);

  const headings = await screen.findAllByRole('heading', { name: /day$/ });

  expect(headings.map(heading => heading.props.children)).toEqual(['Today', 'Yesterday']);
});

it.each([
  ['spots_purchased', 'ListingDetail', { listingId: 'listing-1' }],
  ['draw_won', 'DrawResult', { listingId: 'listing-1' }],
  ['order_shipped', 'OrderDetail', { orderId: 'order-1' }],
  ['refund_issued', 'Wallet', undefined],
  ['listing_rejected', 'Activity', { section: 'listings' }],
  ['account_suspended', 'Profile', undefined],
])('opens the subject of %s in %s', async (kind, name, expectedParams) => {
  await renderNotifications([buildNotification({ kind, orderId: 'order-1' })]);

  await pressControl(/^Unread/);

  await waitFor(() => expect(getCurrentRoute().name).toBe(name));
  expect(getCurrentRoute().params).toEqual(expectedParams);
});

it('marks a tapped notification as read', async () => {
  await renderNotifications([buildNotification()]);

  await pressControl(/^Unread, Spots confirmed/);

  await waitFor(() =>
    expect(getRequests('POST /notifications/notification-1/read')).toHaveLength(1),
  );
});

it('shows every notification as read after Mark all as read', async () => {
  mockRoute('POST /notifications/read', () => {
    mockRoute('GET /notifications', buildPage([buildNotification({ read: true })]));
  });
  await renderNotifications([buildNotification()]);

  await pressControl('Mark all as read');

  expect(await screen.findByLabelText(/^Spots confirmed/)).toBeOnTheScreen();
});

it('shows the error when Mark all as read fails', async () => {
  mockRoute('POST /notifications/read', SERVER_ERROR);
  await renderNotifications([buildNotification()]);

  await pressControl('Mark all as read');

  expect(await screen.findByText('Something went wrong on our side.')).toBeOnTheScreen();
});

it('explains an empty list', async () => {
  await renderNotifications([]);

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});
