import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createImage, sendPhotos } from '../support/photos.js';
import { createUser } from '../support/users.js';

// A temporary file is the original upload, so it can still hold a GPS position.

const POLL_OPTIONS = { timeout: 30_000 };
let temporaryDirectory: string;

function listTemporaryFiles() {
  return readdir(temporaryDirectory, { recursive: true });
}

beforeEach(async () => {
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'spotlot-temporary-'));
  vi.stubEnv('TMPDIR', temporaryDirectory);
  vi.stubEnv('TEMP', temporaryDirectory);
});

afterEach(async () => {
  vi.unstubAllEnvs();
  await rm(temporaryDirectory, { recursive: true });
});

it.each([
  ['accepted', 200, await createImage().jpeg().toBuffer()],
  ['refused', 415, Buffer.from('Not a photo')],
])('leaves no temporary file after an upload is %s', async (_outcome, expectedStatus, content) => {
  await sendPhotos(await createUser(), [content]).expect(expectedStatus);

  expect(await listTemporaryFiles()).toEqual([]);
});

it('leaves no temporary file after the phone disconnects during an upload', async () => {
  const { client, token } = await createUser();
  const headers = {
    Authorization: `Bearer ${token}`,
    'Content-Type': 'multipart/form-data; boundary=x',
  };
  const upload = request(client.post('/media').url, { method: 'POST', headers }).on(
    'error',
    () => undefined,
  );
  upload.write('--x\r\nContent-Disposition: form-data; name="photos"; filename="a.jpg"\r\n\r\nab');
  // The request's directory and its partial file.
  await expect.poll(listTemporaryFiles, POLL_OPTIONS).toHaveLength(2);

  upload.destroy();

  await expect.poll(listTemporaryFiles, POLL_OPTIONS).toEqual([]);
});
