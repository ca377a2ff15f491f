import { buildSpendingLimits } from '../../__tests__/support/accountFixtures';
import { buildPage, buildUser, buildWallet } from '../../__tests__/support/fixtures';
import {
  buildPayout,
  buildQueuedPayout,
  buildTopup,
  buildTransaction,
} from '../../__tests__/support/walletFixtures';
import { getControl, getField } from '../support/app';
import type { ScreenDefinition } from '../support/screenStates';

const YESTERDAY = '2027-01-09T18:00:00.000Z';
const LONG_TITLE =
  '1986 Championship Game-Worn Home Jersey, Signed by the Entire Team, with Letters';
const LONG_EMAIL = 'accounts.receivable.department@northern-lights-collectibles.example.com';
const PROVIDER_PAGE_URL = `data:text/html,${encodeURIComponent('<body style="background:white;font-family:sans-serif"><h1>Payment provider</h1>')}`;

const wallet = buildWallet({
  balanceCents: 10_500,
  withdrawableCents: 4_350,
  pendingEarningsCents: 26_100,
  payoutEmail: 'sam@example.com',
});
const largeWallet = buildWallet({
  balanceCents: 10_000_000,
  withdrawableCents: 8_700_000,
  pendingEarningsCents: 17_400_000,
  payoutEmail: LONG_EMAIL,
});
const negativeWallet = buildWallet({ balanceCents: -3_500 });
const listing = { listingId: 'listing-1', listingTitle: '2019 Rookie Foil #27' };

function buildWalletResponses(walletResponse, transactions) {
  return {
    'GET /wallet': walletResponse,
    'GET /wallet/transactions': buildPage(
      transactions.map((fields, index) =>
        buildTransaction({ ...fields, id: `transaction-${index}` }),
      ),
    ),
  };
}

function buildPaymentState(overrides) {
  return {
    responses: { 'GET /wallet/topups/topup-1': buildTopup(overrides), 'GET /wallet': wallet },
  };
}

function buildFieldError(httpStatus, fieldName, message) {
  return { httpStatus, code: 'refused', message, fieldErrors: { [fieldName]: message } };
}

async function submitWithdrawal(page) {
  await getField(page, 'Amount').fill('43.50');
  await getControl(page, 'Withdraw $43.50').click();
}

export const screens: ScreenDefinition[] = [
  {
    name: 'wallet',
    route: 'Wallet',
    responses: buildWalletResponses(wallet, [
      { ...listing, type: 'spot_purchase', spotCount: 3, amountCents: -1_500 },
      { topupMethod: 'card', topupStage: 'credited' },
      { status: 'failed', topupStage: 'declined', failureMessage: 'Your card has expired.' },
      { ...listing, type: 'refund', amountCents: 2_400, createdAt: YESTERDAY },
      { ...listing, type: 'bin_purchase', amountCents: -6_000, createdAt: YESTERDAY },
      { ...listing, type: 'earning', amountCents: 4_350, createdAt: YESTERDAY },
    ]),
    states: {
      empty: { responses: buildWalletResponses(buildWallet({ balanceCents: 0 }), []) },
      pending: {
        responses: buildWalletResponses(wallet, [
          { status: 'pending', topupStage: 'capturing' },
          buildPayout(),
          buildPayout({ payoutStage: 'unclaimed' }),
          buildPayout({ status: 'done', payoutStage: 'paid' }),
          buildPayout({
            status: 'failed',
            payoutStage: 'failed',
            failureMessage: 'PayPal blocked it.',
          }),
          { status: 'failed', topupStage: 'cancelled' },
        ]),
      },
      negative: {
        responses: buildWalletResponses(negativeWallet, [
          { type: 'reversal', amountCents: -5_000 },
        ]),
      },
      extremes: {
        responses: buildWalletResponses(largeWallet, [
          {
            ...listing,
            listingTitle: LONG_TITLE,
            type: 'spot_purchase',
            spotCount: 1_000,
            amountCents: -10_000_000,
          },
        ]),
      },
      'transactions-failed': {
        responses: {
          'GET /wallet/transactions': {
            httpStatus: 503,
            code: 'unavailable',
            message: 'Please try again.',
          },
        },
      },
    },
  },
  {
    name: 'add-funds',
    route: 'AddFunds',
    responses: { 'GET /wallet': wallet },
    prepare: page => getControl(page, '$50', 'radio').click(),
    states: {
      shortfall: { params: { shortfallCents: 450 }, prepare: undefined },
      'with-limit': {
        responses: {
          'GET /me/spending-limits': buildSpendingLimits({
            limitCents: 25_000,
            remainingCents: 10_000,
          }),
        },
      },
      'on-break': {
        user: buildUser({ selfExcludedUntil: '2027-01-17T17:00:00.000Z' }),
        prepare: undefined,
      },
      'over-limit': {
        params: { shortfallCents: 200_000 },
        responses: {
          'POST /wallet/topups': buildFieldError(
            403,
            'amount',
            'You have $20.00 left of your $100.00 limit for 30 days.',
          ),
        },
        prepare: page => getControl(page, 'Add $2,000.00').click(),
      },
    },
  },
  {
    name: 'topup-payment',
    route: 'TopupPayment',
    params: { topupId: 'topup-1' },
    ...buildPaymentState({ approvalUrl: PROVIDER_PAGE_URL }),
    states: {
      'cancel-dialog': { prepare: page => getControl(page, 'Close').click() },
      pending: buildPaymentState({ stage: 'capturing' }),
      credited: buildPaymentState({ status: 'done', stage: 'credited' }),
      declined: buildPaymentState({
        status: 'failed',
        stage: 'declined',
        failureMessage: 'Your card has expired.',
      }),
      cancelled: buildPaymentState({ status: 'failed', stage: 'cancelled' }),
      expired: buildPaymentState({ status: 'failed', stage: 'expired' }),
    },
  },
  {
    name: 'withdraw',
    route: 'Withdraw',
    responses: { 'GET /wallet': wallet },
    states: {
      empty: { responses: { 'GET /wallet': buildWallet({ pendingEarningsCents: 26_100 }) } },
      negative: { responses: { 'GET /wallet': negativeWallet } },
      suspended: { user: buildUser({ suspensionReason: 'Counterfeit items' }) },
      'no-method': { responses: { 'GET /wallet': { ...wallet, payoutEmail: null } } },
      extremes: { responses: { 'GET /wallet': largeWallet } },
      'field-error': { prepare: page => getControl(page, 'Withdraw funds').click() },
      'in-review': {
        responses: { 'POST /wallet/payouts': buildPayout() },
        prepare: submitWithdrawal,
      },
      sending: {
        responses: {
          'POST /wallet/payouts': buildPayout({ payoutStage: 'sending' }),
          'GET /wallet': largeWallet,
        },
        prepare: submitWithdrawal,
      },
    },
  },
  {
    name: 'payout-method',
    route: 'PayoutMethod',
    responses: { 'GET /wallet': wallet },
    states: {
      empty: { responses: { 'GET /wallet': buildWallet() } },
      'field-errors': { prepare: page => getControl(page, 'Save payout method').click() },
    },
  },
  {
    name: 'payout-queue',
    route: 'PayoutQueue',
    user: buildUser({ isReviewer: true }),
    responses: {
      'GET /staff/payouts': buildPage([
        buildQueuedPayout(),
        buildQueuedPayout({
          id: 'payout-2',
          kind: 'closing',
          amountCents: 1_250,
          email: 'maya@example.com',
          member: { id: 'user-2', handle: null, createdAt: '2026-08-14T12:00:00.000Z' },
        }),
      ]),
    },
    states: {
      empty: { responses: { 'GET /staff/payouts': buildPage([]) } },
      blocked: {
        responses: {
          'GET /staff/payouts': buildPage([
            buildQueuedPayout({
              amountCents: 1_000_000,
              email: LONG_EMAIL,
              canRelease: false,
              blockedReason: 'This member is suspended.',
            }),
          ]),
        },
      },
      'release-dialog': { prepare: page => getControl(page, 'Release').first().click() },
      'reject-dialog': { prepare: page => getControl(page, 'Reject').first().click() },
    },
  },
];
