import { buildDeletionPreview, buildSpendingLimits } from '../../__tests__/support/accountFixtures';
import { buildUser, buildWallet } from '../../__tests__/support/fixtures';
import { getControl } from '../support/app';
import type { ScreenDefinition } from '../support/screenStates';

const BREAK_END = '2027-01-17T17:00:00.000Z';
const SUPPORT_RESPONSES = { 'GET /support': { email: 'support@spotlot.example' } };

const createLimitsState = overrides => ({
  responses: { 'GET /me/spending-limits': buildSpendingLimits(overrides) },
});

const createDeletionState = overrides => ({
  responses: { 'GET /me/deletion-preview': buildDeletionPreview(overrides) },
});

export const screens: ScreenDefinition[] = [
  {
    name: 'profile',
    route: 'Tabs',
    params: { screen: 'Profile' },
    user: buildUser({ ratingAvg: 4.9, ratingCount: 37 }),
    responses: { 'GET /wallet': buildWallet() },
    states: {
      reviewer: { user: buildUser({ isReviewer: true }) },
      restricted: {
        user: buildUser({ suspensionReason: 'Counterfeit items', selfExcludedUntil: BREAK_END }),
      },
      extremes: {
        user: buildUser({
          handle: 'WinnipegWaxMuseum_99',
          email: 'alexandria.montgomery-whitfield@collectors.example.com',
          ratingAvg: 5,
          ratingCount: 10_000,
        }),
        responses: { 'GET /wallet': buildWallet({ balanceCents: 10_000_000 }) },
      },
      scrolled: {
        prepare: page => getControl(page, /Request data deletion/).scrollIntoViewIfNeeded(),
      },
      'sign-out': { prepare: page => getControl(page, 'Sign out').click() },
    },
  },
  {
    name: 'edit-handle',
    route: 'EditHandle',
    states: {
      taken: {
        responses: {
          'PATCH /me': {
            httpStatus: 409,
            code: 'handle_taken',
            message: 'That handle is taken.',
            fieldErrors: { handle: 'That handle is taken.' },
          },
        },
        prepare: page => getControl(page, 'Save handle').click(),
      },
    },
  },
  {
    name: 'change-password',
    route: 'ChangePassword',
    states: { 'field-errors': { prepare: page => getControl(page, 'Save password').click() } },
  },
  {
    name: 'spending-limits',
    route: 'SpendingLimits',
    ...createLimitsState({ limitCents: 25_000, remainingCents: 10_000 }),
    states: {
      empty: createLimitsState({ topupCents: 0, spentCents: 0, refundedCents: 0 }),
      'pending-increase': createLimitsState({
        topupCents: 10_000_000,
        spentCents: 10_000_000,
        refundedCents: 10_000_000,
        limitCents: 5_000_000,
        remainingCents: 0,
        pendingLimit: { limitCents: 10_000_000, effectiveAt: '2027-01-11T17:00:00.000Z' },
      }),
      'on-break': createLimitsState({ selfExcludedUntil: BREAK_END }),
      'confirm-break': { prepare: page => getControl(page, 'Start a break').click() },
    },
  },
  {
    name: 'topup-limit',
    route: 'TopupLimit',
    params: { limitCents: 25_000 },
    states: {
      'field-error': {
        params: { limitCents: null },
        prepare: page => getControl(page, 'Set limit').click(),
      },
    },
  },
  {
    name: 'delete-account',
    route: 'DeleteAccount',
    ...createDeletionState({}),
    states: {
      blocked: createDeletionState({
        canDelete: false,
        activeSpotCount: 1_000,
        openOrderCount: 2,
        filledListingCount: 1,
      }),
      restricted: createDeletionState({
        blocksSignup: true,
        balanceCents: -2_500,
        liveListingCount: 0,
      }),
      confirm: { prepare: page => getControl(page, 'Delete my account').click() },
    },
  },
  { name: 'help', route: 'Help', responses: SUPPORT_RESPONSES },
  {
    name: 'help-article',
    route: 'HelpArticle',
    user: null,
    params: { article: 'selection' },
    responses: SUPPORT_RESPONSES,
    states: Object.fromEntries(
      ['refunds', 'fees', 'rules', 'privacy'].map(article => [article, { params: { article } }]),
    ),
  },
];
