import { buildListing, buildPage, buildUser } from '../../__tests__/support/fixtures';
import { buildOrder } from '../../__tests__/support/orderFixtures';
import {
  buildFailingDraw,
  buildMember,
  buildStaffAction,
  buildSuspendedMember,
} from '../../__tests__/support/staffFixtures';
import { buildPayout, buildTransaction } from '../../__tests__/support/walletFixtures';
import { getControl, getField } from '../support/app';
import type { ScreenDefinition } from '../support/screenStates';
import { describeSampleItem } from '../support/selling';

const user = buildUser({ isReviewer: true });
const params = { userId: 'seller-1' };
const MEMBER_ROUTE = 'GET /staff/members/seller-1';
const NOT_FOUND_MESSAGE = 'No member has that handle or email.';
const OTHER_SELLER = buildUser({ id: 'seller-2', handle: 'harbor_sports' });
const JERSEY = describeSampleItem('home-jersey', 'Signed Harbor home jersey');

function buildListScreen(
  name: string,
  route: string,
  apiRoute: string,
  items: object[],
  states = {},
) {
  return {
    name,
    route,
    user,
    params,
    responses: { [apiRoute]: buildPage(items) },
    states: { empty: { responses: { [apiRoute]: buildPage([]) } }, ...states },
  };
}

export const screens: ScreenDefinition[] = [
  {
    name: 'staff-home',
    route: 'StaffHome',
    user,
    responses: {
      'GET /staff/queues': {
        listingCount: 12,
        payoutCount: 2,
        disputeCount: 0,
        failingDrawCount: 1,
      },
    },
    states: {
      empty: {
        responses: {
          'GET /staff/queues': {
            listingCount: 0,
            payoutCount: 0,
            disputeCount: 0,
            failingDrawCount: 0,
          },
        },
      },
    },
  },
  buildListScreen(
    'failing-draws',
    'FailingDraws',
    'GET /staff/draws',
    [
      buildFailingDraw({
        firstFailedAt: '2027-01-09T14:30:00.000Z',
        cancellableAt: '2027-01-10T14:30:00.000Z',
        canCancel: true,
      }),
      buildFailingDraw(JERSEY),
    ],
    { 'cancel-dialog': { prepare: page => getControl(page, 'Cancel and refund').click() } },
  ),
  {
    name: 'member-lookup',
    route: 'MemberLookup',
    user,
    states: {
      'not-found': {
        responses: {
          'POST /staff/members/lookup': {
            httpStatus: 404,
            code: 'not_found',
            message: NOT_FOUND_MESSAGE,
            fieldErrors: { handleOrEmail: NOT_FOUND_MESSAGE },
          },
        },
        async prepare(page) {
          await getField(page, 'Handle or email').fill('cardvalt');
          await getControl(page, 'Find member').click();
        },
      },
    },
  },
  {
    name: 'member-detail',
    route: 'MemberDetail',
    user,
    params,
    responses: { [MEMBER_ROUTE]: buildMember() },
    states: {
      suspended: { responses: { [MEMBER_ROUTE]: buildSuspendedMember() } },
      'suspend-dialog': { prepare: page => getControl(page, 'Suspend member').click() },
      'reinstate-dialog': {
        responses: { [MEMBER_ROUTE]: buildSuspendedMember() },
        prepare: page => getControl(page, 'Reinstate member').click(),
      },
      deleted: {
        responses: {
          [MEMBER_ROUTE]: buildMember({ handle: null, liveListingCount: 0, canSuspend: false }),
        },
      },
      extremes: {
        responses: {
          [MEMBER_ROUTE]: buildMember({
            handle: 'memorabilia_warehous',
            isReviewer: true,
            selfExcludedUntil: '2027-02-09T17:00:00.000Z',
            wallet: {
              balanceCents: 10_000_000,
              pendingEarningsCents: 10_000_000,
              withdrawableCents: 10_000_000,
              currency: 'CAD',
            },
          }),
        },
      },
    },
  },
  buildListScreen('member-transactions', 'MemberTransactions', `${MEMBER_ROUTE}/transactions`, [
    buildPayout({ id: 'transaction-2' }),
    buildTransaction({ topupMethod: 'card' }),
  ]),
  buildListScreen('member-listings', 'MemberListings', `${MEMBER_ROUTE}/listings`, [
    buildListing({ title: '2019 Rookie Foil #27, Gem Mint 10' }),
    buildListing({ ...JERSEY, soldCount: 91 }),
  ]),
  buildListScreen('member-orders', 'MemberOrders', `${MEMBER_ROUTE}/orders`, [
    buildOrder({ role: 'reviewer', seller: OTHER_SELLER }),
    buildOrder({
      id: 'order-2',
      role: 'reviewer',
      seller: OTHER_SELLER,
      source: 'bin',
      status: 'delivered',
    }),
  ]),
  buildListScreen('audit-log', 'AuditLog', 'GET /staff/actions', [
    buildStaffAction(),
    buildStaffAction({ id: 'action-2', type: 'member_viewed', reason: null }),
    buildStaffAction({
      id: 'action-3',
      type: 'listing_rejected',
      member: null,
      listingTitle: 'Vintage Pennant',
      reason: 'The photos are blurry.',
    }),
    buildStaffAction({
      id: 'action-4',
      type: 'payout_released',
      reason: null,
      createdAt: '2027-01-09T20:05:00.000Z',
    }),
    buildStaffAction({
      id: 'action-5',
      type: 'listing_rejected',
      member: null,
      reason: 'Add a photo of the back.',
      createdAt: '2027-01-09T15:30:00.000Z',
    }),
  ]),
];
