import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { photos } from '../../db/schema/media.js';
import type { Dependencies } from '../../dependencies.js';
import { getPhotoFileName, getPhotoUrl, PHOTO_SIZES } from './photo-urls.js';

/** Stores the photo upright and without metadata in both sizes, and returns its URL. */
export async function storePhoto(
  { db, clock, config }: Dependencies,
  userId: string,
  content: Buffer,
): Promise<string> {
  const id = randomUUID();
  await mkdir(config.MEDIA_DIRECTORY, { recursive: true });
  for (const size of ['detail', 'list'] as const) {
    await sharp(content, { autoOrient: true })
      .resize(PHOTO_SIZES[size], PHOTO_SIZES[size], { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toFile(path.join(config.MEDIA_DIRECTORY, getPhotoFileName(id, size)));
  }
  await db.insert(photos).values({ id, userId, createdAt: clock.getCurrentTime() });
  return getPhotoUrl(id);
}
