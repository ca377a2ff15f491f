import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { rateLimits } from '../../src/db/schema/requests.js';
import {
  createExtraPool,
  createRecordingLogger,
  startExtraInstance,
} from '../support/instances.js';
import { db } from '../support/test-server.js';
import { createUser } from '../support/users.js';

async function recordRequestLog(sendRequest, overrides = {}) {
  const { logger, logEntries } = createRecordingLogger();
  const response = await sendRequest(await startExtraInstance({ logger, ...overrides }));
  await expect.poll(() => logEntries).toHaveLength(1);
  return { response, logEntry: logEntries[0] };
}

async function recordErrorLog(failingOperation) {
  const { logger, logEntries } = createRecordingLogger();
  await failingOperation.catch(error => logger.error({ err: error }, 'Operation failed'));
  return logEntries[0].err;
}

it('logs a request under the id that the response carries', async () => {
  const { response, logEntry } = await recordRequestLog(client => client.get('/health'));

  expect(logEntry).toMatchObject({
    req: { id: response.get('X-Request-Id'), method: 'GET', path: '/health' },
    res: { statusCode: 200 },
  });
});

it('logs no header, query string, body or IP address', async () => {
  const user = await createUser();

  const { logEntry } = await recordRequestLog(client =>
    client
      .post('/auth/login?token=secret-query')
      .auth('secret-token', { type: 'bearer' })
      .send({ email: user.email, password: 'secret-password' }),
  );

  expect(JSON.stringify(logEntry)).not.toMatch(/secret|@example|127\.0\.0\.1/);
});

it('logs a failed request with its SQL and SQLSTATE, but not its parameters', async () => {
  const poolWithoutTables = createExtraPool({ options: '-c search_path=missing' });

  const { logEntry } = await recordRequestLog(client => client.get('/me'), {
    db: poolWithoutTables,
  });

  expect(logEntry.err).toMatchObject({
    message: expect.stringContaining('from "sessions"'),
    cause: { code: '42P01' },
  });
  expect(JSON.stringify(logEntry)).not.toContain('params');
});

it('omits the row values of a constraint violation', async () => {
  const row = { key: '12 Secret Street' };

  const loggedError = await recordErrorLog(db.insert(rateLimits).values([row, row]));

  expect(loggedError.cause.code).toBe('23505');
  expect(JSON.stringify(loggedError)).not.toContain('Secret');
});

it('omits a value that PostgreSQL quotes in its message', async () => {
  const loggedError = await recordErrorLog(db.execute(sql`select ${'12 Secret Street'}::uuid`));

  expect(loggedError.cause.code).toBe('22P02');
  expect(JSON.stringify(loggedError)).not.toContain('Secret');
});

it('replaces an email address in any error message', async () => {
  const loggedError = await recordErrorLog(Promise.reject(new Error('No payee sam@example.com')));

  expect(loggedError.message).toBe('No payee [email]');
  expect(loggedError.stack).not.toContain('sam@');
});
