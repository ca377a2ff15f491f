import { eq } from 'drizzle-orm';
import { draws } from '../../db/schema/draws.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { NotFoundError } from '../../http/errors.js';
import { findListing } from '../listings/find-listing.js';
import { assertVisible } from '../listings/permissions.js';
import { listDrawEntries } from './draw-entries.js';
import type { Certificate } from './schemas.js';

export async function getCertificate(
  { db, randomSource }: Dependencies,
  viewer: SessionUser,
  listingId: string,
): Promise<Certificate> {
  assertVisible(await findListing(db, listingId), viewer);
  const [draw] = await db.select().from(draws).where(eq(draws.listingId, listingId));
  if (!draw) {
    throw new NotFoundError('certificate');
  }
  const drawEntries = await listDrawEntries(db, listingId);
  return {
    ...draw,
    verificationUrl: randomSource.getVerificationUrl(draw),
    entries: drawEntries.map(({ userId, ...entry }) => ({ ...entry, isOwn: userId === viewer.id })),
  };
}
