import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../../http/errors.js';
import { decodeHeic } from './decode-heic.js';
import { detectPhotoFormat, type PhotoFormat } from './detect-format.js';
import type { PhotoSize } from './photo-urls.js';

const MAX_MEGAPIXELS = 60;
const LONGEST_SIDE_PIXELS: Record<PhotoSize, number> = { detail: 2048, list: 560 };
const JPEG_QUALITY = 85;

export type ConvertedPhoto = Record<PhotoSize, Buffer>;

// Each upload is decoded once, so a cache would only hold memory.
sharp.cache(false);

/** Returns an upright sRGB JPEG without metadata in each size, or throws the cause of refusal. */
export async function convertPhoto(content: Buffer): Promise<ConvertedPhoto> {
  const format = detectPhotoFormat(content);
  if (!format) {
    throw new ApiError(
      415,
      'unsupported_photo_type',
      "This file isn't a JPEG, PNG, WebP or HEIC photo.",
    );
  }
  const pixelCount = await readPixelCount(content, format).catch(throwCorruptPhotoError);
  if (pixelCount > MAX_MEGAPIXELS * 1_000_000) {
    throw new ApiError(
      413,
      'too_many_pixels',
      `This photo has more than ${MAX_MEGAPIXELS} megapixels.`,
    );
  }
  const image = await openImage(content, format).catch(throwCorruptPhotoError);
  const detail = await encodeJpeg(image, 'detail').catch(throwCorruptPhotoError);
  return { detail, list: await encodeJpeg(sharp(detail), 'list') };
}

/** Reads the header only. */
async function readPixelCount(content: Buffer, format: PhotoFormat): Promise<number> {
  // A phone's HEIC is a grid of many tiles, which can exceed libheif's default item limit.
  const options = { limitInputPixels: false, unlimited: format === 'heic' };
  const { width, height } = await sharp(content, { ...options, failOn: 'error' }).metadata();
  return width * height;
}

async function openImage(content: Buffer, format: PhotoFormat): Promise<Sharp> {
  if (format === 'heic') {
    const { data, width, height } = await decodeHeic(content);
    return sharp(data, { raw: { width, height, channels: 4 } });
  }
  // Some cameras write JPEGs that decode correctly with a warning, which the default would refuse.
  return sharp(content, { autoOrient: true, failOn: 'error' });
}

function encodeJpeg(image: Sharp, size: PhotoSize): Promise<Buffer> {
  const sidePixels = LONGEST_SIDE_PIXELS[size];
  return image
    .resize(sidePixels, sidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

function throwCorruptPhotoError(): never {
  throw new ApiError(400, 'corrupt_photo', "This photo is damaged, so we couldn't read it.");
}
