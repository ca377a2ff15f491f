import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import {
  createImage,
  createRedBlueImage,
  readPixel,
  uploadAndDownloadPhoto,
} from '../support/photos.js';

const RED = [255, 0, 0];
const BLUE = [0, 0, 255];

/** Stored on its side with EXIF orientation 6, so its left half is the top of the picture. */
function createPhoneJpeg() {
  return createRedBlueImage()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
}

it('serves a rotated JPEG upright', async () => {
  const { detail } = await uploadAndDownloadPhoto(await createPhoneJpeg());

  expect([await readPixel(detail, 60, 8), await readPixel(detail, 4, 88)]).toEqual([RED, BLUE]);
});

it.each(['detail', 'list'])('removes all metadata from the %s size', async size => {
  const original = await createPhoneJpeg();

  const files = await uploadAndDownloadPhoto(original);

  const { exif, icc, iptc, xmp } = await sharp(files[size]).metadata();
  expect(await sharp(original).metadata()).toHaveProperty('exif');
  expect({ exif, icc, iptc, xmp }).toEqual({});
});

it('converts HEIC bytes that are named card.jpg', async () => {
  // The same picture as createRedBlueImage, encoded with ImageMagick because sharp cannot.
  const original = await readFile(new URL('red-blue.heic', import.meta.url));

  const { detail } = await uploadAndDownloadPhoto(original);

  expect([await readPixel(detail, 8, 8), await readPixel(detail, 88, 8)]).toEqual([RED, BLUE]);
});

it.each(['png', 'webp'])('converts %s to JPEG', async format => {
  const { detail } = await uploadAndDownloadPhoto(await createImage().toFormat(format).toBuffer());

  expect(await sharp(detail).metadata()).toMatchObject({ format: 'jpeg', width: 96, height: 64 });
});

it('gives a transparent PNG a white background', async () => {
  const original = await createImage({ background: 'transparent' }).png().toBuffer();

  const { detail } = await uploadAndDownloadPhoto(original);

  expect(await readPixel(detail, 8, 8)).toEqual([255, 255, 255]);
});

it('converts a CMYK JPEG to sRGB', async () => {
  const original = await createRedBlueImage().toColourspace('cmyk').jpeg().toBuffer();

  const { detail } = await uploadAndDownloadPhoto(original);

  expect((await sharp(detail).metadata()).space).toBe('srgb');
  expect(await readPixel(detail, 8, 8)).toEqual(RED);
});

it('scales a 48-megapixel photo to the detail and list sizes', async () => {
  const original = await createImage({ width: 8_000, height: 6_000 }).jpeg().toBuffer();

  const { detail, list } = await uploadAndDownloadPhoto(original);

  expect(await sharp(detail).metadata()).toMatchObject({ width: 2_048, height: 1_536 });
  expect(await sharp(list).metadata()).toMatchObject({ width: 560, height: 420 });
});
