import { grantReviewer } from '../../src/features/accounts/grant-reviewer.js';
import { setSavedAddress } from '../../src/features/accounts/set-saved-address.js';
import { signUp } from '../../src/features/accounts/sign-up.js';
import { updateUser } from '../../src/features/accounts/update-user.js';
import { createTopup } from '../../src/features/payments/create-topup.js';
import { settleTopup } from '../../src/features/payments/settle-topup.js';
import { getWallet } from '../../src/features/wallet/get-wallet.js';
import { authenticateToken, type SessionUser } from '../../src/http/authentication.js';
import type { DevelopmentDependencies } from '../dependencies.js';
import { SAMPLE_ADDRESSES, SAMPLE_MEMBERS, type Handle } from './sample-members.js';
import { getEmail, TEST_PASSWORD } from './test-logins.js';

const TOPUP_INCREMENT_CENTS = 5_000;

export type Members = Record<Handle, SessionUser>;

export async function createMembers(dependencies: DevelopmentDependencies): Promise<Members> {
  const handles = Object.keys(SAMPLE_MEMBERS) as Handle[];
  const members = await Promise.all(
    handles.map(async handle => [handle, await createMember(dependencies, handle)]),
  );
  return Object.fromEntries(members) as Members;
}

async function createMember(
  dependencies: DevelopmentDependencies,
  handle: Handle,
): Promise<SessionUser> {
  const { country, login } = SAMPLE_MEMBERS[handle];
  const email = getEmail(handle);
  const { token, user } = await signUp(dependencies, {
    email,
    password: TEST_PASSWORD,
    dob: '1990-01-01',
    country,
  });
  await updateUser(dependencies.db, user.id, { handle });
  await setSavedAddress(dependencies, user.id, SAMPLE_ADDRESSES[country]);
  if (login === 'reviewer') {
    await grantReviewer(dependencies.db, email);
  }
  return authenticateToken(dependencies, token);
}

export async function addFunds(
  dependencies: DevelopmentDependencies,
  user: SessionUser,
  amountCents: number,
  cardNumber?: string,
): Promise<void> {
  const topup = await createTopup(dependencies, { user, amount: amountCents, method: 'card' });
  dependencies.paymentProvider.approveOrder(topup.id, cardNumber);
  await settleTopup(dependencies, topup.id);
}

export async function addMissingFunds(
  dependencies: DevelopmentDependencies,
  user: SessionUser,
  priceCents: number,
): Promise<void> {
  const { balanceCents } = await getWallet(dependencies.db, user.id);
  const incrementCount = Math.ceil((priceCents - balanceCents) / TOPUP_INCREMENT_CENTS);
  if (incrementCount > 0) {
    await addFunds(dependencies, user, incrementCount * TOPUP_INCREMENT_CENTS);
  }
}
