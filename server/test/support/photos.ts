import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { createClient, dependencies } from './test-server.js';
import { createUser } from './users.js';

export function createImage({ width = 96, height = 64, background = 'blue' } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** 96 by 64 pixels: red on the left and blue on the right. */
export function createRedBlueImage() {
  return createImage({ width: 48 }).extend({ left: 48, background: 'red' });
}

/** Every file is declared as a JPEG, whatever its content. */
export function sendPhotos(user, contents: Buffer[]) {
  const request = user.client.post('/media');
  contents.forEach(content => request.attach('photos', content, 'card.jpg'));
  return request;
}

/** Uploads `content` as a new member and returns the files that the server serves for it. */
export async function uploadAndDownloadPhoto(content: Buffer) {
  const { body } = await sendPhotos(await createUser(), [content]).expect(200);
  const [detailUrl] = body.urls;
  const detail = await createClient().get(detailUrl).expect(200);
  const list = await createClient().get(detailUrl.replace('-detail', '-list')).expect(200);
  return { detail: detail.body, list: list.body };
}

/** Returns red, green and blue, each rounded to 0 or 255 to remove compression noise. */
export async function readPixel(content: Buffer, left: number, top: number) {
  const channels = await sharp(content)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return [...channels].map(value => (value < 128 ? 0 : 255));
}

export function listStoredFiles() {
  return readdir(dependencies.config.MEDIA_DIRECTORY);
}
