import type { KeyObject } from 'node:crypto';
import { z } from 'zod';
import type { DrawRow } from '../../db/schema/draws.js';
import type { SignedIntegerRequest, SignedResult } from '../../providers/random-source.js';
import { isSignatureValid } from '../../providers/verify-signature.js';
import { addMilliseconds, MINUTE_MS } from '../../utils/time.js';

const MAX_CLOCK_SKEW_MS = MINUTE_MS;

interface ExpectedRequest extends SignedIntegerRequest {
  publicKey: KeyObject;
  filledAt: Date;
}

/** Throws unless `result` is the provider's signed answer to exactly the expected request. */
export function verifyResult(
  result: SignedResult,
  { publicKey, ticketId, max, userData, filledAt }: ExpectedRequest,
): Pick<DrawRow, 'randomValue' | 'serialNumber' | 'completedAt'> {
  if (!isSignatureValid(result, publicKey)) {
    throw new Error(`The signature for ticket ${ticketId} does not match the public key`);
  }
  const expectedSchema = z.object({
    min: z.literal(1),
    max: z.literal(max),
    // A pregenerated randomization is reproducible, so its result could be known before the fill.
    pregeneratedRandomization: z.null(),
    data: z.tuple([z.int().min(1).max(max)]),
    userData: z.object({
      listingId: z.literal(userData.listingId),
      entriesHash: z.literal(userData.entriesHash),
    }),
    ticketData: z.object({ ticketId: z.literal(ticketId) }),
    completionTime: z.coerce.date().min(addMilliseconds(filledAt, -MAX_CLOCK_SKEW_MS)),
    serialNumber: z.int(),
  });
  const { data: random, error } = expectedSchema.safeParse(JSON.parse(result.rawResult));
  if (error) {
    const fieldNames = error.issues.map(issue => issue.path.join('.')).join(', ');
    throw new Error(`The signed result for ticket ${ticketId} has unexpected ${fieldNames}`);
  }
  return {
    randomValue: random.data[0],
    serialNumber: random.serialNumber,
    completedAt: random.completionTime,
  };
}
