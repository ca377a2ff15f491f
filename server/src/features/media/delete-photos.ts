import { rm } from 'node:fs/promises';
import { and, arrayContains, eq, inArray } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../db/database.js';
import { listings } from '../../db/schema/listings.js';
import { photos } from '../../db/schema/media.js';
import type { Dependencies } from '../../dependencies.js';
import { processDueRows } from '../../jobs/process-due-rows.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../utils/time.js';
import { getPhotoPath, getPhotoUrl, parsePhotoIds, PHOTO_SIZES } from './photo-urls.js';

const UNUSED_PHOTO_RETENTION_MS = 7 * DAY_MS;

export function computeDeletionDueAt(now: Date): Date {
  return addMilliseconds(now, UNUSED_PHOTO_RETENTION_MS);
}

/** Makes every photo of the member due now. Those that a listing still uses are kept. */
export async function schedulePhotoDeletion(
  tx: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  await tx.update(photos).set({ deletionDueAt: now }).where(eq(photos.userId, userId));
}

/** Restarts the retention period of photos that were removed from a listing. */
export async function releasePhotos(
  tx: Transaction,
  photoUrls: string[],
  now: Date,
): Promise<void> {
  await tx
    .update(photos)
    .set({ deletionDueAt: computeDeletionDueAt(now) })
    .where(inArray(photos.id, parsePhotoIds(photoUrls)));
}

export function deleteUnusedPhotos(dependencies: Dependencies): Promise<number> {
  return processDueRows(dependencies, {
    dueAtColumn: photos.deletionDueAt,
    retryDelayMs: HOUR_MS,
    processRow: photoId => deletePhotoIfUnused(dependencies, photoId),
  });
}

function deletePhotoIfUnused({ db, config }: Dependencies, photoId: string): Promise<void> {
  const isThisPhoto = eq(photos.id, photoId);
  return runTransaction(db, async tx => {
    // Waits for a draft that is being saved with this photo: see `assertOwnPhotos`.
    const [photo] = await tx.select().from(photos).where(isThisPhoto).for('update');
    if (!photo) {
      return;
    }
    const listingCount = await tx.$count(
      listings,
      and(
        eq(listings.sellerId, photo.userId),
        arrayContains(listings.photoUrls, [getPhotoUrl(photoId)]),
      ),
    );
    if (listingCount > 0) {
      await tx.update(photos).set({ deletionDueAt: null }).where(isThisPhoto);
      return;
    }
    // Files first: after a failure the row remains, so the job tries again.
    for (const size of PHOTO_SIZES) {
      await rm(getPhotoPath(config.MEDIA_DIRECTORY, photoId, size), { force: true });
    }
    await tx.delete(photos).where(isThisPhoto);
  });
}
