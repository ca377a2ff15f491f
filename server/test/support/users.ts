import { grantReviewer } from '../../src/features/accounts/grant-reviewer.js';
import { buildSignUpInput } from './inputs.js';
import { createClient, db, paymentProvider } from './test-server.js';

const MAX_TOPUP_CENTS = 200_000;

/** Returns the user's fields, their `token` and a `client` that sends it. */
export async function createUser({ balanceCents = 0, ...overrides } = {}) {
  const { body } = await createClient()
    .post('/auth/signup')
    .send(buildSignUpInput(overrides))
    .expect(200);
  const user = { ...body.user, token: body.token, client: createClient(body.token) };
  for (let remainingCents = balanceCents; remainingCents > 0; remainingCents -= MAX_TOPUP_CENTS) {
    await addFunds(user, Math.min(remainingCents, MAX_TOPUP_CENTS));
  }
  return user;
}

export async function createReviewer(overrides = {}) {
  const reviewer = await createUser(overrides);
  await grantReviewer(db, reviewer.email);
  return reviewer;
}

export async function addFunds(user, amount: number) {
  const { body: topup } = await user.client
    .post('/wallet/topups')
    .send({ amount, method: 'card' })
    .expect(200);
  paymentProvider.approveOrder(topup.id);
  await createClient().get(`/payments/topups/${topup.id}/return`).expect(200);
  return topup;
}

/** Returns the body of a GET request that must succeed. */
export async function getJson(user, url: string) {
  return (await user.client.get(url).expect(200)).body;
}

export async function getBalanceCents(user) {
  return (await getJson(user, '/wallet')).balanceCents;
}
