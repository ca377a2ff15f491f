import { randomInt } from 'node:crypto';
import { runTransaction, type Transaction } from '../../db/database.js';
import { users } from '../../db/schema/accounts.js';
import type { Country, Currency } from '../../db/schema/columns.js';
import { wallets } from '../../db/schema/wallet.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { consumeRateLimit } from '../../http/rate-limit.js';
import { HOUR_MS } from '../../utils/time.js';
import { assertEligible } from './eligibility.js';
import { matchEmail } from './get-user.js';
import { hashPassword } from './passwords.js';
import type { Session, SignUpInput } from './schemas.js';
import { createSession } from './sessions.js';
import { assertSignupNotBlocked } from './signup-blocks.js';

const CURRENCY_BY_COUNTRY: Record<Country, Currency> = { CA: 'CAD', US: 'USD' };
const MAX_HANDLE_ATTEMPT_COUNT = 10;

export async function signUp(
  { db, clock, config }: Dependencies,
  input: SignUpInput,
  ipAddress = '',
): Promise<Session> {
  const { email, password, dob, country, device } = input;
  const now = clock.getCurrentTime();
  assertEligible(country, dob, now);
  await consumeRateLimit(db, {
    actionName: 'sign-up',
    maxCount: config.SIGNUPS_PER_HOUR,
    windowMs: HOUR_MS,
    subjectKey: ipAddress,
  });

  const currency = CURRENCY_BY_COUNTRY[country];
  const passwordHash = await hashPassword(password);
  return runTransaction(db, async tx => {
    const userId = await insertUser(tx, {
      email,
      passwordHash,
      dob,
      country,
      currency,
      createdAt: now,
    });
    // After the insert, which waits for a concurrent deletion of the account with this email.
    await assertSignupNotBlocked(tx, config, { email, now });
    await tx.insert(wallets).values({ userId, currency });
    return createSession(tx, { userId, device, now });
  });
}

async function insertUser(
  tx: Transaction,
  user: typeof users.$inferInsert & { email: string },
): Promise<string> {
  for (let attemptIndex = 0; attemptIndex < MAX_HANDLE_ATTEMPT_COUNT; attemptIndex += 1) {
    const handle = `member_${randomInt(1_000_000, 10_000_000)}`;
    const [insertedUser] = await tx
      .insert(users)
      .values({ ...user, handle })
      .onConflictDoNothing()
      .returning({ id: users.id });
    if (insertedUser) {
      return insertedUser.id;
    }
    if ((await tx.$count(users, matchEmail(user.email))) > 0) {
      const message = 'An account with this email already exists.';
      throw new ApiError(409, 'email_taken', message, { email: message });
    }
  }
  throw new Error(`No unused handle was generated in ${MAX_HANDLE_ATTEMPT_COUNT} attempts`);
}
