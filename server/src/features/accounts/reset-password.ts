import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, ne, sql } from 'drizzle-orm';
import type { Config } from '../../config.js';
import { runTransaction } from '../../db/database.js';
import { passwordResets, users } from '../../db/schema/accounts.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { consumeRateLimit, resetRateLimit } from '../../http/rate-limit.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../utils/time.js';
import { matchEmail } from './get-user.js';
import { computeKeyedHash } from './keyed-hash.js';
import { createSignInRateLimit, hashPassword } from './passwords.js';
import type { PasswordResetInput, ResetCodeInput } from './schemas.js';
import { deleteUserSessions } from './sessions.js';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 15;
const MAX_FAILED_ATTEMPT_COUNT = 5;

class InvalidResetCodeError extends ApiError {
  constructor() {
    const message = 'That code is not correct or has expired. Check it, or send a new one.';
    super(400, 'invalid_reset_code', message, { code: message });
  }
}

/** Replaces any earlier code. Runs the same statements whether or not `email` has an account. */
export async function requestPasswordReset(
  dependencies: Dependencies,
  email: string,
  ipAddress = '',
): Promise<void> {
  const { db, clock, config } = dependencies;
  for (const subjectKey of [ipAddress, email]) {
    await consumeRateLimit(db, {
      actionName: 'reset request',
      maxCount: config.PASSWORD_RESETS_PER_HOUR,
      windowMs: HOUR_MS,
      subjectKey,
    });
  }

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const reset = {
    ...hashResetCode(config, { email, code }),
    failedAttemptCount: 0,
    expiresAt: addMilliseconds(clock.getCurrentTime(), CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await db
    .insert(passwordResets)
    .values(reset)
    .onConflictDoUpdate({ target: passwordResets.emailHash, set: reset });

  if ((await db.$count(users, matchEmail(email))) > 0) {
    // After the response, so that a slow or failing mail server does not reveal the account.
    setImmediate(() => void sendResetCode(dependencies, { email, code }));
  }
}

/** Does not use up a correct code. */
export async function verifyResetCode(
  { db, clock, config }: Dependencies,
  input: ResetCodeInput,
): Promise<void> {
  const { emailHash, codeHash } = hashResetCode(config, input);
  const { failedAttemptCount } = passwordResets;
  const isWrongCode = ne(passwordResets.codeHash, codeHash);
  // One statement compares and counts, so concurrent attempts cannot exceed the limit.
  const [reset] = await db
    .update(passwordResets)
    .set({ failedAttemptCount: sql`${failedAttemptCount} + (${isWrongCode})::integer` })
    .where(
      and(
        eq(passwordResets.emailHash, emailHash),
        lt(failedAttemptCount, MAX_FAILED_ATTEMPT_COUNT),
        gt(passwordResets.expiresAt, clock.getCurrentTime()),
      ),
    )
    .returning();
  if (reset?.codeHash !== codeHash) {
    throw new InvalidResetCodeError();
  }
}

export async function resetPassword(
  dependencies: Dependencies,
  { email, code, password }: PasswordResetInput,
  ipAddress = '',
): Promise<void> {
  const { db, config } = dependencies;
  await verifyResetCode(dependencies, { email, code });
  const { emailHash, codeHash } = hashResetCode(config, { email, code });
  const passwordHash = await hashPassword(password);

  await runTransaction(db, async tx => {
    const [user] = await tx
      .update(users)
      .set({ passwordHash })
      .where(matchEmail(email))
      .returning({ id: users.id });
    const { rowCount } = await tx
      .delete(passwordResets)
      .where(and(eq(passwordResets.emailHash, emailHash), eq(passwordResets.codeHash, codeHash)));
    if (!user || rowCount === 0) {
      throw new InvalidResetCodeError();
    }
    await deleteUserSessions(tx, user.id);
  });
  // Failed sign-ins with the forgotten password must not lock out the new one.
  await resetRateLimit(db, createSignInRateLimit(email, ipAddress));
}

function hashResetCode(
  config: Config,
  { email, code }: ResetCodeInput,
): { emailHash: string; codeHash: string } {
  return {
    emailHash: computeKeyedHash(config, email),
    codeHash: computeKeyedHash(config, `${email} ${code}`),
  };
}

async function sendResetCode(
  { mailer, logger }: Dependencies,
  { email, code }: ResetCodeInput,
): Promise<void> {
  const text = [
    `Your Spotlot code is ${code}.`,
    `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes to choose a new password. Never share it with anyone.`,
    "If you didn't ask for a code, ignore this email. Your password stays the same.",
  ].join('\n\n');
  try {
    await mailer.sendMail({ to: email, subject: 'Reset your Spotlot password', text });
  } catch (error) {
    logger.error({ err: error }, 'Password reset mail failed');
  }
}
