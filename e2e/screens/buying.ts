import {
  buildCertificate,
  buildCertificateEntries,
  buildDrawnListing,
  buildFilledListing,
  buildHolds,
  buildSpotGrid,
} from '../../__tests__/support/buyingFixtures';
import { buildListing, buildUser, buildWallet } from '../../__tests__/support/fixtures';
import { getControl, getField, getText } from '../support/app';
import { createRange } from '../support/marketplace';
import type { ScreenDefinition } from '../support/screenStates';

const LISTING_ROUTE = 'GET /listings/listing-1';
const GRID_ROUTE = 'GET /listings/listing-1/spots';
const CERTIFICATE_ROUTE = 'GET /listings/listing-1/certificate';
const PURCHASE_ROUTE = 'POST /listings/listing-1/purchase';
const VERIFICATION_PAGE_URL =
  'data:text/html,<body style="margin:16px;background:white;font-family:sans-serif"><h2>Signature is valid</h2>';
const SPOTS_TAKEN = { httpStatus: 409, code: 'spots_taken', message: 'Some spots were taken' };

const params = { listingId: 'listing-1' };
const sampleItem = {
  title: '2019 Rookie Foil #27, Gem Mint 10',
  description:
    'Sharp corners, clean surface and perfect centering. Sealed in its case and shipped with tracking.',
  photoUrls: ['/media/rookie-card-dark-detail.jpg', '/media/rookie-card-detail.jpg'],
  ticketId: '992e3b7d8f41a6c0',
  ownedSpotCount: 2,
  paidCents: 1_000,
};
const extremes = {
  title: 'Championship Finals Game 7 Courtside Seats for Two with Locker Room Tour & Hotel',
  description: 'Two courtside seats, a tour before the game and two nights downtown. '.repeat(20),
  photoUrls: ['/media/finals-tickets-detail.jpg'],
  thumbnailUrl: '/media/finals-tickets-list.jpg',
  category: 'tickets',
  eventStartsAt: '2027-02-14T00:30:00.000Z',
  totalPriceCents: 10_000_000,
  binPriceCents: 10_000_000,
  spotPriceCents: 10_000,
  spotCount: 1_000,
  ownedSpotCount: 200,
  paidCents: 2_000_000,
};
const withoutEntry = { ownedSpotCount: 0, paidCents: 0 };
const ownListing = { ...withoutEntry, isSeller: true, canBuy: false };
const unpublished = { ...ownListing, soldCount: 0, liveAt: null, endsAt: null, ticketId: null };
const refunded = { canBuy: false, isRefunded: true, closedAt: '2027-01-09T21:30:00.000Z' };
const won = {
  isWinner: true,
  winnerHandle: 'sam_k',
  orderId: 'order-1',
  photoUrls: ['/media/rookie-card-detail.jpg'],
};
const deletedSeller = {
  photoUrls: [],
  thumbnailUrl: null,
  description: '',
  seller: { ...buildListing().seller, handle: null },
};
const extremeWin = { ...extremes, ...won, soldCount: 1_000, winnerSpot: 1_000 };
const sampleGrid = {
  soldNumbers: createRange(1, 100).filter(
    number => [0, 1, 3, 6, 7, 8, 9, 10].includes(number % 13) && ![20, 29, 33, 46].includes(number),
  ),
  ownedNumbers: [7, 9],
  heldNumbers: [5, 20, 29, 46],
  activeHolds: buildHolds([17, 24, 33], '2027-01-10T17:04:33.000Z'),
};

const mockListing = (overrides = {}, build = buildListing) => ({
  [LISTING_ROUTE]: build({ ...sampleItem, ...overrides }),
});
const mockGrid = (overrides = {}) => ({
  [GRID_ROUTE]: buildSpotGrid({ ...sampleGrid, ...overrides }),
});
const mockBalance = (balanceCents: number) => ({ 'GET /wallet': buildWallet({ balanceCents }) });
const clickControl = (name: string | RegExp) => page => getControl(page, name).click();
const scrollToText = (text: string) => page =>
  getText(page, text).evaluate(element => element.scrollIntoView());

export const screens: ScreenDefinition[] = [
  {
    name: 'listing-detail',
    route: 'ListingDetail',
    params,
    responses: mockListing(),
    states: {
      extremes: { responses: mockListing({ ...extremes, soldCount: 870 }) },
      scrolled: {
        user: buildUser({ isReviewer: true }),
        responses: mockListing({ ...extremes, soldCount: 870 }),
        prepare: scrollToText('Live'),
      },
      'how-selection-works': { prepare: clickControl(/How selection works/) },
      'buy-it-now': { responses: mockBalance(60_000), prepare: clickControl(/^Buy It Now/) },
      'buy-it-now-low-balance': {
        responses: mockBalance(12_000),
        prepare: clickControl(/^Buy It Now/),
      },
      'buy-it-now-unconfirmed': {
        responses: { ...mockBalance(60_000), 'POST /listings/listing-1/bin': { httpStatus: 504 } },
        async prepare(page) {
          await getControl(page, /^Buy It Now/).click();
          await getControl(page, /^Pay/).click();
        },
      },
      'final-hour': {
        responses: mockListing({
          ...withoutEntry,
          endsAt: '2027-01-10T17:43:00.000Z',
          photoUrls: ['/media/rookie-card-detail.jpg', ...sampleItem.photoUrls],
        }),
      },
      'self-excluded': { user: buildUser({ selfExcludedUntil: '2027-01-17T17:00:00.000Z' }) },
      draft: {
        responses: mockListing({ ...unpublished, state: 'draft', canEdit: true, photoUrls: [] }),
      },
      pending: { responses: mockListing({ ...unpublished, state: 'pending', canWithdraw: true }) },
      rejected: {
        responses: mockListing({
          ...unpublished,
          state: 'rejected',
          canEdit: true,
          rejectReason: 'Add a clear photo of the grading label.',
        }),
      },
      'own-live': { responses: mockListing(ownListing) },
      expired: { responses: mockListing({ endsAt: '2027-01-10T16:59:00.000Z' }) },
      filled: { responses: mockListing({}, buildFilledListing) },
      drawn: { responses: mockListing({}, buildDrawnListing) },
      won: { responses: mockListing(won, buildDrawnListing) },
      'deleted-seller': { responses: mockListing(deletedSeller, buildDrawnListing) },
      'ended-unfilled': { responses: mockListing({ ...refunded, state: 'ended_unfilled' }) },
      'sold-bin': { responses: mockListing({ ...refunded, state: 'sold_bin' }) },
      cancelled: {
        responses: mockListing({
          ...refunded,
          state: 'cancelled',
          cancelReason: 'The grading number belongs to another card.',
        }),
      },
    },
  },
  {
    name: 'spot-picker',
    route: 'SpotPicker',
    params,
    responses: { ...mockListing(), ...mockGrid() },
    states: {
      empty: { responses: mockGrid(buildSpotGrid()) },
      extremes: {
        responses: {
          ...mockListing(extremes),
          ...mockGrid({ activeHolds: buildHolds(createRange(790, 989)) }),
        },
        async prepare(page) {
          await getControl(page, 'Spot 2, free').hover();
          await page.mouse.wheel(0, 10_000);
          await getControl(page, 'Spot 1000, free').waitFor();
        },
      },
      'spots-taken': {
        responses: { 'POST /listings/listing-1/holds': SPOTS_TAKEN },
        prepare: clickControl('Spot 2, free'),
      },
      'no-free-spots': {
        responses: mockGrid(
          buildSpotGrid({ soldNumbers: createRange(4, 100), heldNumbers: [1, 2, 3] }),
        ),
      },
      'invalid-lucky-dip': { prepare: page => getField(page, 'Lucky dip spots').fill('0') },
      filled: { responses: mockGrid({ listingState: 'filled', soldNumbers: createRange(1, 100) }) },
      closed: { responses: mockGrid({ listingState: 'sold_bin' }) },
    },
  },
  {
    name: 'checkout',
    route: 'Checkout',
    params: { ...params, spotNumbers: [17, 24, 33] },
    responses: { ...mockListing(), ...mockGrid(), ...mockBalance(12_000) },
    states: {
      extremes: {
        params: { ...params, spotNumbers: createRange(801, 1_000) },
        responses: {
          ...mockListing(extremes),
          ...mockGrid({ activeHolds: buildHolds(createRange(801, 1_000)) }),
          ...mockBalance(10_000_000),
        },
      },
      'low-balance': { responses: mockBalance(350) },
      'hold-expired': { responses: mockGrid({ activeHolds: [] }) },
      'spots-taken': {
        responses: { [PURCHASE_ROUTE]: SPOTS_TAKEN },
        prepare: clickControl(/^Confirm/),
      },
      'already-paid': { responses: mockGrid({ activeHolds: [], ownedNumbers: [17, 24, 33] }) },
      unconfirmed: {
        responses: { [PURCHASE_ROUTE]: { httpStatus: 504 } },
        prepare: clickControl(/^Confirm/),
      },
      closed: { responses: mockGrid({ listingState: 'sold_bin' }) },
    },
  },
  {
    name: 'draw-result',
    route: 'DrawResult',
    params,
    responses: mockListing(won, buildDrawnListing),
    states: {
      pending: { responses: mockListing({}, buildFilledListing) },
      lost: { responses: mockListing({}, buildDrawnListing) },
      'deleted-seller': { responses: mockListing(deletedSeller, buildDrawnListing) },
      'without-entry': { responses: mockListing(withoutEntry, buildDrawnListing) },
      cancelled: { responses: mockListing({ ...refunded, state: 'cancelled' }) },
      extremes: { responses: mockListing(extremeWin, buildDrawnListing) },
    },
  },
  {
    name: 'certificate',
    route: 'Certificate',
    params,
    responses: { ...mockListing(won, buildDrawnListing), [CERTIFICATE_ROUTE]: buildCertificate() },
    states: {
      entries: { prepare: scrollToText('Entries hash') },
      extremes: {
        responses: {
          ...mockListing(extremeWin, buildDrawnListing),
          [CERTIFICATE_ROUTE]: buildCertificate({
            randomValue: 1_000,
            entries: buildCertificateEntries(1_000, createRange(801, 1_000)),
          }),
        },
      },
    },
  },
  {
    name: 'certificate-verification',
    route: 'CertificateVerification',
    params,
    responses: {
      [CERTIFICATE_ROUTE]: buildCertificate({ verificationUrl: VERIFICATION_PAGE_URL }),
    },
    states: {
      'page-failed': {
        prepare: page => getText(page, "The page didn't load").waitFor(),
        responses: { [CERTIFICATE_ROUTE]: buildCertificate({ verificationUrl: 'data:invalid' }) },
      },
    },
  },
];
