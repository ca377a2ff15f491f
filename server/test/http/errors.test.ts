import { expect, it } from 'vitest';
import { createExtraPool, startExtraInstance } from '../support/instances.js';
import { createClient } from '../support/test-server.js';

const postJsonText = (text: string) => createClient().post('/auth/login').type('json').send(text);

it('answers an unknown path with a JSON error', async () => {
  await createClient()
    .get('/unknown')
    .expect(404, { code: 'not_found', message: "We couldn't find that page." });
});

it('refuses broken JSON', async () => {
  const { body } = await postJsonText('{"email":').expect(400);

  expect(body.code).toBe('malformed_request');
});

it('refuses a path with invalid percent-encoding', async () => {
  const { body } = await createClient().get('/listings/%E0%A4%A').expect(400);

  expect(body.code).toBe('malformed_request');
});

it('reads a body of exactly 100 kB', async () => {
  const { body } = await postJsonText('{}'.padEnd(100_000));

  expect(body.code).toBe('invalid_input');
});

it('names the limit for a body above 100 kB', async () => {
  await postJsonText('{}'.padEnd(100_001)).expect(413, {
    code: 'body_too_large',
    message: 'The request is larger than 100 kB.',
  });
});

it('reports every invalid field at once', async () => {
  const { body } = await postJsonText('{}').expect(400);

  expect(Object.keys(body.fieldErrors)).toEqual(['email', 'password']);
});

it('reveals nothing about an unexpected error', async () => {
  const poolWithoutTables = createExtraPool({ options: '-c search_path=missing' });
  const client = await startExtraInstance({ db: poolWithoutTables });

  await client.get('/me').expect(500, {
    code: 'internal_error',
    message: 'Something went wrong on our side. Please try again.',
  });
});

it('forbids caching and content sniffing of an error response', async () => {
  const { headers } = await createClient().get('/me').expect(401);

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});
