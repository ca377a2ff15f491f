import type { Country } from '../../db/schema/columns.js';
import { ApiError } from '../../http/errors.js';

const MINIMUM_AGE_YEARS = 18;

/** The date changes in Hawaii last, so nobody in the 50 states or Canada is admitted early. */
const honoluluDateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Pacific/Honolulu' });

export function assertEligible(
  country: string,
  dob: string,
  now: Date,
): asserts country is Country {
  if ((country !== 'CA' && country !== 'US') || !hasMinimumAge(dob, now)) {
    throw new ApiError(403, 'not_eligible', 'Must be 18+ and live in Canada or the US.');
  }
}

/** Compares YYYY-MM-DD strings (the sv-SE format), so a February 29 birthday passes on March 1. */
function hasMinimumAge(dob: string, now: Date): boolean {
  const today = honoluluDateFormat.format(now);
  const latestDob = `${Number(today.slice(0, 4)) - MINIMUM_AGE_YEARS}${today.slice(4)}`;
  return dob <= latestDob;
}
