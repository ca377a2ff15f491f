import { buildListing, buildUser } from '../../__tests__/support/fixtures';
import {
  buildListingReview,
  buildPendingListing,
  buildReviewQueue,
} from '../../__tests__/support/sellingFixtures';
import { getControl, getText } from '../support/app';
import type { ScreenDefinition } from '../support/screenStates';
import { describeSampleItem, LARGEST_ITEM, SAMPLE_CARD } from '../support/selling';

const REVIEWER = buildUser({ isReviewer: true });

function buildReviewResponses(overrides) {
  return { 'GET /review/listing-1': buildListingReview(overrides) };
}

export const screens: ScreenDefinition[] = [
  {
    name: 'review-queue',
    route: 'ReviewQueue',
    user: REVIEWER,
    responses: {
      'GET /review/queue': buildReviewQueue([
        {
          ...describeSampleItem('home-jersey', 'Signed Home Jersey #19'),
          submittedAt: '2027-01-09T12:30:00.000Z',
          isResubmitted: true,
        },
        {
          ...describeSampleItem('finals-tickets', 'Finals Game 3, two seats'),
          sellerHandle: 'rinkside',
          currency: 'CAD',
        },
        LARGEST_ITEM,
        {
          ...describeSampleItem('studio-headphones', 'Studio Headphones'),
          sellerHandle: 'sam_k',
          submittedAt: '2027-01-10T16:48:00.000Z',
          canDecide: false,
        },
      ]),
    },
    states: { empty: { responses: { 'GET /review/queue': buildReviewQueue([]) } } },
  },
  {
    name: 'review-detail',
    route: 'ReviewDetail',
    params: { listingId: 'listing-1' },
    user: REVIEWER,
    responses: buildReviewResponses({ listing: buildPendingListing(SAMPLE_CARD) }),
    states: {
      history: { prepare: page => getText(page, 'Cancelled by staff').scrollIntoViewIfNeeded() },
      resubmitted: {
        responses: buildReviewResponses({
          listing: buildPendingListing({
            ...LARGEST_ITEM,
            rejectReason: 'Add a photo of the grading label.',
          }),
        }),
      },
      'reject-dialog': {
        async prepare(page) {
          await getControl(page, 'Reject').click();
          await getControl(page, 'Needs proof', 'radio').click();
        },
      },
      live: {
        responses: buildReviewResponses({
          listing: buildListing({ ...SAMPLE_CARD, featured: true }),
          canDecide: false,
          canModerate: true,
        }),
      },
      rejected: {
        responses: buildReviewResponses({
          listing: buildPendingListing({
            ...SAMPLE_CARD,
            state: 'rejected',
            rejectReason: 'Add a photo of the grading label.',
          }),
          canDecide: false,
        }),
      },
      'own-listing': {
        responses: buildReviewResponses({
          listing: buildPendingListing({ ...SAMPLE_CARD, isSeller: true }),
          canDecide: false,
        }),
      },
    },
  },
];
