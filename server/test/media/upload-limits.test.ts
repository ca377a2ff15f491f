import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createImage, listStoredFiles, sendPhotos } from '../support/photos.js';
import { createClient, dependencies } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const jpeg = await createImage({ width: 800, height: 600 }).jpeg().toBuffer();
const png = await createImage({ width: 800, height: 600 }).png().toBuffer();
const heic = await readFile(new URL('red-blue.heic', import.meta.url));

function padJpeg(byteCount: number) {
  return Buffer.concat([jpeg], byteCount);
}

it('returns the URLs of eight photos in the order sent', async () => {
  const expectedWidths = [80, 10, 70, 20, 60, 30, 50, 40];
  const contents = await Promise.all(
    expectedWidths.map(width => createImage({ width }).jpeg().toBuffer()),
  );

  const { body } = await sendPhotos(await createUser(), contents).expect(200);

  const downloads = await Promise.all(body.urls.map(url => createClient().get(url)));
  const images = await Promise.all(downloads.map(download => sharp(download.body).metadata()));
  expect(images.map(image => image.width)).toEqual(expectedWidths);
});

it('refuses nine photos', async () => {
  const { body } = await sendPhotos(await createUser(), Array(9).fill(jpeg)).expect(413);

  expect(body.message).toBe('Upload at most 8 photos at a time.');
});

it('accepts a photo of exactly 20 MB', async () => {
  const { status } = await sendPhotos(await createUser(), [padJpeg(20_000_000)]);

  expect(status).toBe(200);
});

it('refuses a photo one byte over 20 MB', async () => {
  const { body } = await sendPhotos(await createUser(), [padJpeg(20_000_001)]).expect(413);

  expect(body.message).toBe('This photo is larger than 20 MB.');
});

it('refuses a photo over 60 megapixels', async () => {
  const content = await createImage({ width: 10_000, height: 6_001 }).jpeg().toBuffer();

  const { body } = await sendPhotos(await createUser(), [content]).expect(413);

  expect(body.message).toBe('This photo has more than 60 megapixels.');
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('Not a photo')],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  ['a GIF', await createImage().gif().toBuffer()],
])('names the supported formats when given %s', async (_name, content) => {
  const { body } = await sendPhotos(await createUser(), [content]).expect(415);

  expect(body.message).toBe("This file isn't a JPEG, PNG, WebP or HEIC photo.");
});

it.each([
  ['JPEG', jpeg],
  ['PNG', png],
  ['HEIC', heic],
])('reports a truncated %s as damaged', async (_format, content) => {
  const firstHalf = content.subarray(0, content.length / 2);

  const { body } = await sendPhotos(await createUser(), [firstHalf]).expect(400);

  expect(body.message).toBe("This photo is damaged, so we couldn't read it.");
});

it('stores nothing when one photo of a request is refused', async () => {
  await sendPhotos(await createUser(), [jpeg, Buffer.from('Not a photo')]).expect(415);

  expect(await listStoredFiles()).toEqual([]);
});

it.each([
  ['no body', request => request],
  ['a JSON body', request => request.send({ photos: [] })],
  ['another field name', request => request.attach('image', jpeg, 'card.jpg')],
  ['no boundary', request => request.type('multipart/form-data').send('--x')],
  [
    'an incomplete form',
    request => request.type('multipart/form-data; boundary=x').send('--x\r\n'),
  ],
])('answers 400 to an upload with %s', async (_name, completeRequest) => {
  const user = await createUser();

  const { body } = await completeRequest(user.client.post('/media')).expect(400);

  expect(Object.keys(body.fieldErrors)).toEqual(['photos']);
});

it("limits each member's uploads per hour", async () => {
  dependencies.config.UPLOADS_PER_HOUR = 1;
  const user = await createUser();
  await sendPhotos(user, [jpeg]).expect(200);

  const repeatedUpload = await sendPhotos(user, [jpeg]);
  const otherMembersUpload = await sendPhotos(await createUser(), [jpeg]);

  expect([repeatedUpload.status, otherMembersUpload.status]).toEqual([429, 200]);
});
