import { buildListing, buildPage, buildUser } from '../../__tests__/support/fixtures';
import {
  buildDraft,
  buildEstimate,
  buildPendingListing,
} from '../../__tests__/support/sellingFixtures';
import { getControl, getField, getText, openScreen } from '../support/app';
import { PENDING_RESPONSE, type ScreenDefinition } from '../support/screenStates';
import { choosePhotos, describeSampleItem, LARGEST_ITEM, SAMPLE_CARD } from '../support/selling';

const LISTING_ROUTE = 'GET /listings/listing-1';
const EDIT_PARAMS = { listingId: 'listing-1', mode: 'edit' };
const REJECT_REASON = 'The photos are unclear. Add sharp photos of every side of the actual item.';

const FILLED_FORM = {
  route: 'CreateListing',
  params: { listingId: 'listing-1', mode: 'duplicate' },
  responses: {
    [LISTING_ROUTE]: buildDraft(SAMPLE_CARD),
    'GET /listings/estimate': buildEstimate(),
  },
};
const TICKET_RESPONSES = {
  [LISTING_ROUTE]: buildDraft({
    ...describeSampleItem('finals-tickets', 'Finals Game 3, two seats'),
    category: 'tickets',
    condition: 'Mobile transfer',
    eventStartsAt: '2027-06-12T00:30:00.000Z',
  }),
};
const LARGEST_FEES = {
  priceCents: 10_000_000,
  platformFeeCents: 1_000_000,
  processingFeeCents: 300_000,
  earningsCents: 8_700_000,
};
const LARGEST_RESPONSES = {
  [LISTING_ROUTE]: buildDraft(LARGEST_ITEM),
  'GET /listings/estimate': buildEstimate({
    ...LARGEST_FEES,
    spotPriceCents: 10_000,
    buyItNow: LARGEST_FEES,
  }),
};

const CLOSED_AT = '2027-01-08T20:00:00.000Z';
const OPEN_LISTINGS = [
  buildListing(SAMPLE_CARD),
  buildDraft({
    ...describeSampleItem('home-jersey', 'Signed Home Jersey #19'),
    state: 'rejected',
    rejectReason: REJECT_REASON,
  }),
  buildPendingListing({
    ...describeSampleItem('studio-headphones', 'Studio Headphones'),
    canWithdraw: true,
  }),
  buildDraft(describeSampleItem('balloon-ride', 'Sunrise Balloon Ride')),
];
const CLOSED_LISTINGS = [
  buildListing({ ...LARGEST_ITEM, state: 'filled' }),
  buildListing({
    ...describeSampleItem('away-jersey', 'Away Jersey'),
    state: 'drawn',
    closedAt: CLOSED_AT,
    orderId: 'order-1',
  }),
  buildListing({
    ...describeSampleItem('all-star-card', 'All-Star Card'),
    state: 'cancelled',
    closedAt: CLOSED_AT,
    cancelReason: 'The item is no longer available.',
  }),
  buildListing({
    ...describeSampleItem('green-jersey', 'Green Jersey'),
    state: 'ended_unfilled',
    closedAt: CLOSED_AT,
  }),
];

function buildOwnListingResponses(listings) {
  return {
    'GET /me/listings': buildPage(listings),
    'GET /me/listings/totals': {
      totals: listings.map(({ state }) => ({ state, listingCount: 1 })),
    },
  };
}

function openStep(page, label: string) {
  return getControl(page, new RegExp(`: ${label}$`), 'tab').click();
}

async function leaveChangedForm(page) {
  await getControl(page, 'Later').click();
  await getControl(page, 'Close').click();
  await getControl(page, 'Dismiss').click();
}

export const screens: ScreenDefinition[] = [
  {
    name: 'create-listing-new',
    route: 'CreateListing',
    states: {
      suspended: { user: buildUser({ suspensionReason: 'Two orders were never shipped.' }) },
      'upload-paused': {
        isOffline: true,
        async prepare(page) {
          await choosePhotos(page);
          await getControl(page, 'Photo 1, failed', 'radio').waitFor();
        },
      },
      uploading: {
        responses: { 'POST /media': PENDING_RESPONSE },
        prepare: page => choosePhotos(page),
      },
      'upload-failed': {
        responses: {
          'POST /media': {
            httpStatus: 413,
            code: 'photo_too_large',
            message: 'This photo is larger than 20 MB.',
          },
        },
        prepare: page => choosePhotos(page),
      },
      'field-errors': {
        responses: { 'POST /media': { urls: ['/media/rookie-card-detail.jpg'] } },
        async prepare(page) {
          await choosePhotos(page);
          await getControl(page, 'Photo 1, uploaded', 'radio').waitFor();
          await openStep(page, 'Pricing');
        },
      },
    },
  },
  {
    name: 'create-listing',
    ...FILLED_FORM,
    prepare: page => openStep(page, 'Pricing'),
    states: {
      photos: { prepare: undefined },
      rejected: {
        params: EDIT_PARAMS,
        responses: {
          [LISTING_ROUTE]: buildDraft({ ...LARGEST_ITEM, rejectReason: REJECT_REASON }),
        },
        prepare: undefined,
      },
      details: { prepare: page => openStep(page, 'Details') },
      event: { responses: TICKET_RESPONSES, prepare: page => openStep(page, 'Details') },
      'event-picker': {
        responses: TICKET_RESPONSES,
        async prepare(page) {
          await openStep(page, 'Details');
          await getControl(page, /^Jun/).click();
        },
      },
      'pricing-errors': {
        async prepare(page) {
          await openStep(page, 'Pricing');
          await getField(page, 'Total price').fill('12.505');
          await getField(page, 'Spots').fill('5');
          await getControl(page, 'Review listing').click();
          await getText(page, /^Enter a price/).waitFor();
        },
      },
      'pricing-extremes': { responses: LARGEST_RESPONSES },
      'shipping-sheet': {
        async prepare(page) {
          await openStep(page, 'Pricing');
          await getControl(page, /^Shipping region/).click();
        },
      },
      review: { prepare: page => openStep(page, 'Review') },
      'review-extremes': {
        responses: LARGEST_RESPONSES,
        async prepare(page) {
          await openStep(page, 'Review');
          await getText(page, 'We review every listing').scrollIntoViewIfNeeded();
        },
      },
      resumed: {
        async prepare(page) {
          await leaveChangedForm(page);
          await openScreen(page, 'CreateListing');
        },
      },
      unfinished: {
        async prepare(page) {
          await leaveChangedForm(page);
          await openScreen(page, 'CreateListing', EDIT_PARAMS);
        },
      },
    },
  },
  { name: 'listing-submitted', route: 'ListingSubmitted', params: { listingId: 'listing-1' } },
  {
    name: 'my-listings',
    route: 'Tabs',
    params: { screen: 'Activity', params: { section: 'listings' } },
    responses: buildOwnListingResponses(OPEN_LISTINGS),
    states: {
      empty: { responses: buildOwnListingResponses([]) },
      closed: { responses: buildOwnListingResponses(CLOSED_LISTINGS) },
      options: { prepare: page => getControl(page, /^Options for Signed/).click() },
      'delete-dialog': {
        async prepare(page) {
          await getControl(page, /^Options for Signed/).click();
          await getControl(page, /^Delete/).click();
          await getControl(page, 'Delete listing').waitFor();
        },
      },
    },
  },
];
