import type { SessionUser } from '../../http/authentication.js';
import { ApiError } from '../../http/errors.js';

/** Guards listing and withdrawing. */
export function assertNotSuspended(user: SessionUser): void {
  if (user.suspensionReason !== null) {
    throw new ApiError(
      403,
      'account_suspended',
      `Your account is suspended: ${user.suspensionReason}`,
    );
  }
}

/** Guards top-ups, holds and purchases. */
export function assertCanSpend(user: SessionUser, now: Date): void {
  assertNotSuspended(user);
  if (isSelfExcluded(user, now)) {
    throw new ApiError(
      403,
      'self_excluded',
      "You're taking a break, so buying and adding funds are paused.",
    );
  }
}

export function isSelfExcluded(user: Pick<SessionUser, 'selfExcludedUntil'>, now: Date): boolean {
  return user.selfExcludedUntil !== null && now < user.selfExcludedUntil;
}
