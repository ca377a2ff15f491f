import { mkdir, readFile, writeFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import { getSingleRow } from '../../db/rows.js';
import { photos } from '../../db/schema/media.js';
import type { Dependencies } from '../../dependencies.js';
import { convertPhoto, type ConvertedPhoto } from './convert-photo.js';
import { computeDeletionDueAt } from './delete-photos.js';
import { getPhotoPath, getPhotoUrl, PHOTO_SIZES } from './photo-urls.js';

// Bounds memory, and leaves two of libuv's four threads for password hashing and file reads.
const limitConversions = pLimit(2);

/** Stores the photo upright and without metadata in both sizes, and returns its URL. */
export async function storePhoto(
  dependencies: Dependencies,
  userId: string,
  content: Buffer,
): Promise<string> {
  return saveConvertedPhoto(dependencies, userId, await limitConversions(convertPhoto, content));
}

/** Like `storePhoto` for each file, but stores none if any is refused. */
export async function storePhotoFiles(
  dependencies: Dependencies,
  userId: string,
  filePaths: string[],
): Promise<string[]> {
  const convertedPhotos: ConvertedPhoto[] = [];
  // One at a time, so that other members' uploads are not queued behind the whole request.
  for (const filePath of filePaths) {
    convertedPhotos.push(await limitConversions(() => readFile(filePath).then(convertPhoto)));
  }
  return Promise.all(convertedPhotos.map(photo => saveConvertedPhoto(dependencies, userId, photo)));
}

async function saveConvertedPhoto(
  { db, clock, config }: Dependencies,
  userId: string,
  photo: ConvertedPhoto,
): Promise<string> {
  const now = clock.getCurrentTime();
  // The row comes first, so that a crash leaves no file that the deletion job cannot find.
  const { id } = getSingleRow(
    await db
      .insert(photos)
      .values({ userId, createdAt: now, deletionDueAt: computeDeletionDueAt(now) })
      .returning({ id: photos.id }),
  );
  await mkdir(config.MEDIA_DIRECTORY, { recursive: true });
  for (const size of PHOTO_SIZES) {
    await writeFile(getPhotoPath(config.MEDIA_DIRECTORY, id, size), photo[size]);
  }
  return getPhotoUrl(id);
}
