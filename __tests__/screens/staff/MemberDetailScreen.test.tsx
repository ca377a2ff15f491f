import { screen } from '@testing-library/react-native';
import { buildListing, buildPage, buildUser } from '../../support/fixtures';
import { createErrorResponse, getRequests, mockRoute } from '../../support/mockApi';
import { buildOrder } from '../../support/orderFixtures';
import { fillField, getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';
import { buildMember, buildSuspendedMember } from '../../support/staffFixtures';
import { buildTransaction } from '../../support/walletFixtures';

const MEMBER_PATH = '/staff/members/seller-1';

async function renderMember(member = buildMember()) {
  mockRoute(`GET ${MEMBER_PATH}`, member);
  await renderApp(
    'MemberDetail',
    { userId: 'seller-1' },
    { user: buildUser({ isReviewer: true }) },
  );
  await screen.findByText('Wallet history');
}

it("shows the member's balance", async () => {
  await renderMember();

  expect(screen.getByText('$105.00')).toBeOnTheScreen();
});

it("lists the member's wallet history", async () => {
  mockRoute(
    `GET ${MEMBER_PATH}/transactions`,
    buildPage([buildTransaction({ amountCents: 7_500 })]),
  );
  await renderMember();

  await pressControl('Wallet history');

  expect(await screen.findByText('+$75.00')).toBeOnTheScreen();
});

it('opens an order that the member sold', async () => {
  mockRoute(`GET ${MEMBER_PATH}/orders`, ({ query }) =>
    buildPage(query.role === 'seller' ? [buildOrder({ id: 'order-9' })] : []),
  );
  await renderMember();

  await pressControl('Orders');
  await pressControl('Sold', 'tab');
  await pressControl(/Rookie card/);

  expect(getCurrentRoute()).toMatchObject({ name: 'OrderDetail', params: { orderId: 'order-9' } });
});

it('names the buyer of an order that the member sold', async () => {
  const buyer = buildUser({ handle: 'jordan' });
  mockRoute(`GET ${MEMBER_PATH}/orders`, buildPage([buildOrder({ buyer })]));
  await renderMember();

  await pressControl('Orders');
  await pressControl('Sold', 'tab');

  expect(await screen.findByText('Buyer: @jordan')).toBeOnTheScreen();
});

it('warns that a suspension cancels no live listing', async () => {
  await renderMember(buildMember({ liveListingCount: 3 }));

  await pressControl('Suspend member');

  expect(await screen.findByText(/This doesn't cancel their 3 live listings\./)).toBeOnTheScreen();
});

it("opens the reviewer's tools for a suspended member's live listing", async () => {
  mockRoute(`GET ${MEMBER_PATH}/listings`, buildPage([buildListing({ id: 'listing-9' })]));
  await renderMember(buildSuspendedMember());

  await pressControl('Review live listings');
  await pressControl(/Rookie card/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'ReviewDetail',
    params: { listingId: 'listing-9' },
  });
});

it('shows no listings warning for a suspended member without live listings', async () => {
  await renderMember({ ...buildSuspendedMember(), liveListingCount: 0 });

  expect(screen.queryByText(/still live/)).toBeNull();
});

it('shows the reason once the member is suspended', async () => {
  mockRoute(`POST ${MEMBER_PATH}/suspend`, ({ body }) => {
    mockRoute(`GET ${MEMBER_PATH}`, { ...buildSuspendedMember(), suspensionReason: body.reason });
  });
  await renderMember();

  await pressControl('Suspend member');
  await fillField('Reason', 'Stolen photos');
  await pressControl('Suspend');

  expect(await screen.findByText('They were told: "Stolen photos"')).toBeOnTheScreen();
});

it("shows the server's refusal of an empty reason", async () => {
  mockRoute(
    `POST ${MEMBER_PATH}/suspend`,
    createErrorResponse(400, 'invalid_input', 'Enter a reason.'),
  );
  await renderMember();

  await pressControl('Suspend member');
  await pressControl('Suspend');

  expect(await screen.findByText('Enter a reason.')).toBeOnTheScreen();
});

it('reinstates a suspended member with the typed reason', async () => {
  mockRoute(`POST ${MEMBER_PATH}/reinstate`, buildMember());
  await renderMember(buildSuspendedMember());

  await pressControl('Reinstate member');
  await fillField('Reason', 'Items were genuine');
  await pressControl('Reinstate');

  await screen.findByText('@cardvault is reinstated.');
  expect(getRequests(`POST ${MEMBER_PATH}/reinstate`)).toMatchObject([
    { body: { reason: 'Items were genuine' } },
  ]);
});

it('offers no suspension when the server does not allow it', async () => {
  await renderMember(buildMember({ canSuspend: false }));

  expect(screen.queryByRole('button', { name: 'Suspend member' })).toBeNull();
});

it('explains a deleted account', async () => {
  await renderMember(buildMember({ handle: null }));

  expect(screen.getByText('Account deleted')).toBeOnTheScreen();
});
