import path from 'node:path';

export const MEDIA_URL_PATH = '/media';
export const MAX_PHOTO_COUNT = 8;
export const PHOTO_SIZES = ['detail', 'list'] as const;

export type PhotoSize = (typeof PHOTO_SIZES)[number];

const PHOTO_URL_PATTERN = /^\/media\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})-detail\.jpg$/;

export function getPhotoPath(mediaDirectory: string, photoId: string, size: PhotoSize): string {
  return path.join(mediaDirectory, getPhotoFileName(photoId, size));
}

/** Returns the URL that `photoUrls` stores. */
export function getPhotoUrl(photoId: string): string {
  return `${MEDIA_URL_PATH}/${getPhotoFileName(photoId, 'detail')}`;
}

/** Skips every URL that `getPhotoUrl` cannot have returned. */
export function parsePhotoIds(photoUrls: string[]): string[] {
  return photoUrls.flatMap(photoUrl => PHOTO_URL_PATTERN.exec(photoUrl)?.[1] ?? []);
}

/** Returns the list-size URL of the first photo. */
export function getThumbnailUrl(photoUrls: string[]): string | null {
  return photoUrls[0]?.replace('-detail.', '-list.') ?? null;
}

function getPhotoFileName(photoId: string, size: PhotoSize): string {
  return `${photoId}-${size}.jpg`;
}
