import { act, screen } from '@testing-library/react-native';
import {
  getGuardedButton,
  openPricingStep,
  openReviewStep,
  pressGuardedButton,
  renderListingForm,
  restartOnListingForm,
  waitForRequestBody,
} from '../../support/listingForm';
import {
  createErrorResponse,
  getRequests,
  mockRoute,
  NETWORK_FAILURE,
  SERVER_ERROR,
} from '../../support/mockApi';
import { fillField, pressControl } from '../../support/renderApp';
import { buildDraft, buildPendingListing } from '../../support/sellingFixtures';

const SUBMIT_ROUTE = 'POST /listings/listing-1/submit';
const UPDATE_ROUTE = 'PATCH /listings/listing-1';
const EDIT_PARAMS = { listingId: 'listing-1', mode: 'edit' };

function mockSuccessfulSaving() {
  mockRoute('GET /listings/listing-1', buildDraft());
  mockRoute('POST /listings', buildDraft());
  mockRoute(UPDATE_ROUTE, buildDraft());
  mockRoute(SUBMIT_ROUTE, buildPendingListing());
}

/** Submits a new listing while `route` fails, then lets every route succeed again. */
async function submitWithFailure(route: string, failure: unknown) {
  await openReviewStep();
  mockRoute(route, failure);
  await pressGuardedButton('Submit for review');
  await screen.findByRole('alert');
  mockSuccessfulSaving();
}

async function submitSuccessfully() {
  await pressGuardedButton('Submit for review');
  await screen.findByText('Submitted for review');
}

beforeEach(mockSuccessfulSaving);

it('submits the typed values', async () => {
  await openReviewStep();

  await submitSuccessfully();

  expect(await waitForRequestBody('POST /listings')).toEqual({
    title: 'Signed puck',
    category: 'memorabilia',
    condition: 'Game used',
    description: '',
    eventStartsAt: null,
    photoUrls: ['/media/1-detail.jpg'],
    totalPriceCents: 50_000,
    spotCount: 100,
    binPriceCents: 56_050,
    durationDays: 7,
    shippingRegion: 'domestic',
  });
});

it('guards "Submit for review" against a double tap on "Review listing"', async () => {
  await openReviewStep();

  expect(getGuardedButton()).toHaveAccessibleName('Submit for review');
});

it('starts the next listing with an empty form', async () => {
  await openReviewStep();
  await submitSuccessfully();

  await pressControl('New listing');

  expect(await screen.findByText('Add up to 8 photos')).toBeOnTheScreen();
});

it('saves a draft without submitting it', async () => {
  await openReviewStep();

  await pressControl('Save draft');

  expect(await screen.findByText('Draft saved to My Listings.')).toBeOnTheScreen();
  expect(getRequests(SUBMIT_ROUTE)).toEqual([]);
});

it('says that an incomplete draft is kept on the phone', async () => {
  await openPricingStep();

  await pressControl('Save draft');

  expect(await screen.findByText(/^Kept on this phone/)).toBeOnTheScreen();
});

it('disables submitting while offline', async () => {
  const device = await openReviewStep();

  act(() => device.setIsConnected(false));

  expect(
    screen.getByRole('button', { name: 'Submit for review', disabled: true }),
  ).toBeOnTheScreen();
});

it('opens the step of a field that the server refuses', async () => {
  const refusal = createErrorResponse(400, 'invalid_input', 'Invalid.', {
    title: 'Remove the unreadable characters.',
  });

  await submitWithFailure('POST /listings', refusal);

  expect(screen.getByText('Describe it')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent('Remove the unreadable characters.');
});

it('saves later edits to the draft whose creation response was lost', async () => {
  await submitWithFailure('POST /listings', NETWORK_FAILURE);
  await pressControl('Edit details');
  await fillField('Title', 'Signed stick');

  await pressControl('Save draft');

  expect((await waitForRequestBody(UPDATE_ROUTE)).title).toBe('Signed stick');
  const [firstRequest, repeatedRequest] = getRequests('POST /listings');
  expect(repeatedRequest).toEqual(firstRequest);
});

it('creates no second draft after a failed submission', async () => {
  await submitWithFailure(SUBMIT_ROUTE, SERVER_ERROR);

  await submitSuccessfully();

  expect(getRequests('POST /listings')).toHaveLength(1);
});

it('shows the true outcome when the response to a submission was lost', async () => {
  await submitWithFailure(SUBMIT_ROUTE, NETWORK_FAILURE);
  const conflict = createErrorResponse(
    409,
    'already_submitted',
    'This listing was already submitted.',
  );
  mockRoute(
    UPDATE_ROUTE,
    createErrorResponse(409, 'invalid_listing_state', 'This listing is waiting for review.'),
  );
  mockRoute(SUBMIT_ROUTE, conflict);

  await pressGuardedButton('Submit for review');

  expect(await screen.findByText('Submitted for review')).toBeOnTheScreen();
});

it('creates a new draft when the edited one was deleted elsewhere', async () => {
  mockRoute(UPDATE_ROUTE, createErrorResponse(404, 'not_found', "We couldn't find that listing."));
  await renderListingForm(EDIT_PARAMS);

  await pressControl('Save draft');

  expect((await waitForRequestBody('POST /listings')).title).toBe('Rookie card');
});

it('shows the reason while a rejected listing is edited', async () => {
  mockRoute(
    'GET /listings/listing-1',
    buildDraft({ state: 'rejected', rejectReason: 'Blurry photos.' }),
  );

  await renderListingForm(EDIT_PARAMS);

  expect(await screen.findByText('Blurry photos.')).toBeOnTheScreen();
});

it('saves a duplicate as a new draft with the same photos and values', async () => {
  await renderListingForm({ listingId: 'listing-1', mode: 'duplicate' });

  await pressControl('Save draft');

  expect(await waitForRequestBody('POST /listings')).toMatchObject({
    title: 'Rookie card',
    photoUrls: ['/media/rookie-card-detail.jpg'],
    totalPriceCents: 50_000,
  });
});

it.each([
  ['Go to unfinished listing', 'Signed puck'],
  ['Discard changes', 'Rookie card'],
])('asks before replacing a form in progress, and "%s" opens %s', async (choice, expectedTitle) => {
  await restartOnListingForm(await openPricingStep(), 'Signed puck', EDIT_PARAMS);

  await pressControl(choice);
  await pressControl('Step 2: Details', 'tab');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(expectedTitle);
});
