import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { Server } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll, afterEach, beforeEach, inject } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/postgres.js';
import { createDevelopmentConfig } from '../../dev/settings.js';
import { FakeMailer } from '../../dev/stand-ins/fake-mailer.js';
import { FakePaymentProvider } from '../../dev/stand-ins/fake-payment-provider.js';
import { generateSigningKey } from '../../dev/stand-ins/signing-key.js';
import { createApp } from '../../src/app.js';
import { createDatabase } from '../../src/db/database.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createLogger } from '../../src/logger.js';
import { generateDatabaseName } from './database-name.js';
import { FakeClock } from './fake-clock.js';
import { FakeRandomSource } from './fake-random-source.js';

// Importing this module gives a test file its own database, and gives each test empty tables and
// new values of the exports below.

const PUBLIC_URL = 'http://api.spotlot.test';

const databaseName = generateDatabaseName();
const logger = createLogger(process.env.LOG_LEVEL ?? 'silent');
const signingKey = generateSigningKey();

await createDatabaseIfMissing(databaseName, inject('templateName'));

export const databaseUrl = getDatabaseUrl(databaseName);
export const db = createDatabase(databaseUrl, logger);
export let clock: FakeClock;
export let paymentProvider: FakePaymentProvider;
export let randomSource: FakeRandomSource;
export let mailer: FakeMailer;
export let dependencies: Dependencies;
let server: Server;

/** Returns a Supertest agent that sends `token`, or no session without it. */
export function createClient(token?: string) {
  return supertest.agent(server).set(token ? { Authorization: `Bearer ${token}` } : {});
}

export async function clearTables() {
  const { rows } = await db.$client.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  // One statement, so foreign keys are checked only after every table is empty.
  const deletions = rows.map(
    ({ tablename }) => `deleted_${tablename} as (delete from ${tablename})`,
  );
  await db.$client.query(`with ${deletions.join(', ')} select`);
}

beforeEach(async () => {
  await clearTables();
  const MEDIA_DIRECTORY = await mkdtemp(path.join(tmpdir(), 'spotlot-media-'));
  const config = createDevelopmentConfig({ PUBLIC_URL, MEDIA_DIRECTORY });
  clock = new FakeClock();
  paymentProvider = new FakePaymentProvider(PUBLIC_URL);
  randomSource = new FakeRandomSource(signingKey, clock, PUBLIC_URL);
  mailer = new FakeMailer();
  dependencies = { db, clock, paymentProvider, randomSource, mailer, logger, config };
  server = createApp(dependencies).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(async () => {
  server.close();
  await rm(dependencies.config.MEDIA_DIRECTORY, { recursive: true, force: true });
});

afterAll(async () => {
  await db.$client.end();
  await dropDatabase(databaseName);
});
