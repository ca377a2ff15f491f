import { buildListing, buildPage, buildUser } from '../../__tests__/support/fixtures';
import {
  buildDispute,
  buildDisputedOrder,
  buildDisputeReview,
  toReviewerView,
} from '../../__tests__/support/orderFixtures';
import { getControl, getText } from '../support/app';
import type { ScreenDefinition } from '../support/screenStates';

const REVIEW_ROUTE = 'GET /staff/disputes/order-1';
const user = buildUser({ isReviewer: true });

const missingOrder = buildDisputedOrder({
  id: 'order-2',
  priceCents: 10_000_000,
  listing: buildListing({
    title: 'Signed home jersey from the 1993 championship final, framed with its certificate',
    thumbnailUrl: '/media/home-jersey-list.jpg',
    currency: 'CAD',
  }),
  dispute: buildDispute({
    category: 'not_received',
    description: 'Tracking has not moved for a week.',
    createdAt: '2027-01-10T12:30:00.000Z',
  }),
});

export const screens: ScreenDefinition[] = [
  {
    name: 'dispute-queue',
    route: 'DisputeQueue',
    user,
    responses: {
      'GET /staff/disputes': buildPage([buildDisputedOrder(), missingOrder].map(toReviewerView)),
    },
    states: { empty: { responses: { 'GET /staff/disputes': buildPage([]) } } },
  },
  {
    name: 'dispute-detail',
    route: 'DisputeDetail',
    params: { orderId: 'order-1' },
    user,
    responses: { [REVIEW_ROUTE]: buildDisputeReview() },
    states: {
      end: { prepare: page => getText(page, '@cardvault').scrollIntoViewIfNeeded() },
      dismiss: { prepare: page => getControl(page, 'Dismiss').click() },
      refund: { prepare: page => getControl(page, 'Cancel and refund').click() },
      'conflict-of-interest': {
        responses: {
          [REVIEW_ROUTE]: buildDisputeReview({ hasConflictOfInterest: true, canDecide: false }),
        },
      },
    },
  },
];
