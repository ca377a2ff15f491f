import { once } from 'node:events';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createApp } from '../../src/app.js';
import { createDatabase } from '../../src/db/database.js';
import { createLogger } from '../../src/logger.js';
import { databaseUrl, dependencies } from './test-server.js';

/** Opens another pool on this file's database, for the current test. */
export function createExtraPool(poolOptions = {}) {
  const db = createDatabase(databaseUrl, dependencies.logger, poolOptions);
  onTestFinished(() => db.$client.end());
  return db;
}

/** Starts another app with its own pool for the current test, and returns a client for it. */
export async function startExtraInstance({
  config = {},
  db = createExtraPool(),
  ...overrides
} = {}) {
  const app = createApp({
    ...dependencies,
    ...overrides,
    db,
    config: { ...dependencies.config, ...config },
  });
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return supertest.agent(server);
}

/** Returns the production logger and the parsed lines that it has written. */
export function createRecordingLogger() {
  const logEntries = [];
  const logger = createLogger('info', { write: line => logEntries.push(JSON.parse(line)) });
  return { logger, logEntries };
}
