export const MEDIA_URL_PATH = '/media';

/** The longest side of each stored size, in pixels. */
export const PHOTO_SIZES = { detail: 2048, list: 560 } as const;

export type PhotoSize = keyof typeof PHOTO_SIZES;

const PHOTO_URL_PATTERN = /^\/media\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})-detail\.jpg$/;

export function getPhotoFileName(photoId: string, size: PhotoSize): string {
  return `${photoId}-${size}.jpg`;
}

/** Returns the URL that `photoUrls` stores. */
export function getPhotoUrl(photoId: string): string {
  return `${MEDIA_URL_PATH}/${getPhotoFileName(photoId, 'detail')}`;
}

export function parsePhotoId(photoUrl: string): string | undefined {
  return PHOTO_URL_PATTERN.exec(photoUrl)?.[1];
}

/** Returns the list-size URL of the first photo. */
export function getThumbnailUrl(photoUrls: string[]): string | null {
  return photoUrls[0]?.replace('-detail.', '-list.') ?? null;
}
