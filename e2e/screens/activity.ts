import {
  buildActivitySummary,
  buildEntry,
  buildNotification,
} from '../../__tests__/support/activityFixtures';
import { buildListing, buildPage } from '../../__tests__/support/fixtures';
import { getControl } from '../support/app';
import { createRange } from '../support/marketplace';
import type { ScreenDefinition } from '../support/screenStates';

const CLOSED_AT = '2027-01-09T16:42:00.000Z';

const ITEMS = {
  card: { id: 'listing-1', title: '2019 Rookie Foil #27, Gem Mint 10' },
  jersey: {
    id: 'listing-2',
    title: 'Signed Harbor home jersey',
    thumbnailUrl: '/media/home-jersey-list.jpg',
  },
  balloon: {
    id: 'listing-3',
    title: 'Sunrise balloon ride for two',
    thumbnailUrl: '/media/balloon-ride-list.jpg',
  },
};

function buildItemEntry(listingFields: object, entryFields = {}) {
  return buildEntry({ listing: buildListing(listingFields), ...entryFields });
}

function buildStatusState(chipLabel: string, entries: object[]) {
  return {
    responses: { 'GET /me/entries': buildPage(entries) },
    prepare: page => getControl(page, chipLabel, 'radio').click(),
  };
}

const NOTIFICATIONS = [
  ['draw_won', '10T16:42', 'You won "2019 Rookie Foil #27" with spot 17!'],
  ['listing_filled', '10T16:41', 'Every spot on "2019 Rookie Foil #27" is sold.'],
  ['spots_purchased', '10T14:41', 'You bought 3 spots on "2019 Rookie Foil #27" for $15.00.'],
  ['refund_issued', '09T18:00', '"Retro Console" didn\'t fill. $24.00 is back in your wallet.'],
  ['order_shipped', '09T15:26', '"Travel Headphones" is on its way.'],
  ['listing_rejected', '06T15:05', '"Vintage Pennant" needs changes: the photos are blurry.'],
].map(([kind, time, body], index) =>
  buildNotification({
    id: kind,
    kind,
    body,
    read: index > 1,
    createdAt: `2027-01-${time}:00.000Z`,
  }),
);

export const screens: ScreenDefinition[] = [
  {
    name: 'my-razzes',
    route: 'Tabs',
    params: { screen: 'Activity' },
    responses: {
      'GET /me/activity': buildActivitySummary({
        unreadNotificationCount: 2,
        actionableOrderCount: 1,
      }),
      'GET /me/entries': buildPage([
        buildItemEntry(ITEMS.card),
        buildItemEntry(
          { ...ITEMS.jersey, soldCount: 91, endsAt: '2027-01-10T17:42:30.000Z' },
          { spotNumbers: [8], paidCents: 1_200 },
        ),
        buildItemEntry({ ...ITEMS.balloon, state: 'filled' }),
      ]),
    },
    states: {
      empty: buildStatusState('Active', []),
      'empty-won': buildStatusState('Won', []),
      'empty-ended': buildStatusState('Ended', []),
      won: buildStatusState('Won', [
        buildItemEntry(
          { ...ITEMS.card, state: 'drawn', winnerSpot: 24, closedAt: CLOSED_AT },
          { status: 'won' },
        ),
        buildItemEntry(
          { ...ITEMS.jersey, state: 'drawn', winnerSpot: 17, closedAt: CLOSED_AT },
          { status: 'won', refundedCents: 1_500 },
        ),
      ]),
      ended: buildStatusState('Ended', [
        buildItemEntry(
          { ...ITEMS.balloon, state: 'ended_unfilled', closedAt: CLOSED_AT },
          { status: 'ended', refundedCents: 1_500 },
        ),
        buildItemEntry(
          { ...ITEMS.card, state: 'drawn', winnerSpot: 58, closedAt: CLOSED_AT },
          { status: 'ended' },
        ),
        buildItemEntry(
          { ...ITEMS.jersey, state: 'sold_bin', closedAt: CLOSED_AT },
          { status: 'ended', refundedCents: 1_500 },
        ),
      ]),
      extremes: buildStatusState('Active', [
        buildItemEntry(
          {
            title:
              '1952 Championship Rookie Card #311, Gem Mint 10, Signed On Card, Original Holder',
            spotCount: 1_000,
            soldCount: 999,
          },
          { spotNumbers: createRange(2, 1_000), paidCents: 9_990_000 },
        ),
      ]),
      'unseen-results': {
        responses: {
          'GET /me/activity': buildActivitySummary({
            unseenResultListingIds: ['listing-4', 'listing-5'],
          }),
        },
      },
    },
  },
  {
    name: 'notifications',
    route: 'Notifications',
    responses: {
      'GET /me/activity': buildActivitySummary({ unreadNotificationCount: 2 }),
      'GET /notifications': buildPage(NOTIFICATIONS),
    },
    states: {
      empty: {
        responses: {
          'GET /me/activity': buildActivitySummary(),
          'GET /notifications': buildPage([]),
        },
      },
    },
  },
];
