import path from 'node:path';
import { createDatabase } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { draws } from '../src/db/schema/draws.js';
import type { Dependencies } from '../src/dependencies.js';
import { createLogger } from '../src/logger.js';
import { getDatabaseUrl } from './postgres.js';
import { createDevelopmentConfig, developmentSettings, getDataDirectory } from './settings.js';
import { AdjustableClock } from './stand-ins/adjustable-clock.js';
import { FakeMailer } from './stand-ins/fake-mailer.js';
import { FakePaymentProvider } from './stand-ins/fake-payment-provider.js';
import { LocalRandomSource } from './stand-ins/local-random-source.js';
import { loadSigningKey } from './stand-ins/signing-key.js';

export interface DevelopmentDependencies extends Dependencies {
  clock: AdjustableClock;
  paymentProvider: FakePaymentProvider;
  randomSource: LocalRandomSource;
  mailer: FakeMailer;
}

export async function createDevelopmentDependencies(
  databaseName: string,
  serverUrl: string,
): Promise<DevelopmentDependencies> {
  const dataDirectory = getDataDirectory(databaseName);
  const config = createDevelopmentConfig({
    PUBLIC_URL: serverUrl,
    ...process.env,
    MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
  });
  const logger = createLogger(developmentSettings.LOG_LEVEL);
  const db = createDatabase(getDatabaseUrl(databaseName), logger);
  await migrateDatabase(db);

  const clock = new AdjustableClock();
  const randomSource = new LocalRandomSource(
    loadSigningKey(dataDirectory),
    clock,
    config.PUBLIC_URL,
  );
  randomSource.lastSerialNumber = await db.$count(draws);
  const paymentProvider = new FakePaymentProvider(config.PUBLIC_URL);
  return { db, clock, paymentProvider, randomSource, mailer: new FakeMailer(), logger, config };
}
