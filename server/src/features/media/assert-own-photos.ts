import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { photos } from '../../db/schema/media.js';
import { InvalidInputError } from '../../http/errors.js';
import { getPhotoUrl, parsePhotoIds } from './photo-urls.js';

/** Also locks the photo rows, so that none is deleted before the listing commits. */
export async function assertOwnPhotos(
  tx: Transaction,
  userId: string,
  photoUrls: string[],
): Promise<void> {
  const ownPhotos = await tx
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.userId, userId), inArray(photos.id, parsePhotoIds(photoUrls))))
    .for('key share');
  const ownPhotoUrls = ownPhotos.map(photo => getPhotoUrl(photo.id));
  const missingIndex = photoUrls.findIndex(photoUrl => !ownPhotoUrls.includes(photoUrl));
  if (missingIndex !== -1) {
    throw new InvalidInputError({
      photoUrls: `Photo ${missingIndex + 1} is no longer available. Remove it and add it again.`,
    });
  }
}
