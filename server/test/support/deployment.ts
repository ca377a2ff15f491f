import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/postgres.js';
import { createDatabase, type Database } from '../../src/db/database.js';
import { createLogger } from '../../src/logger.js';
import { runNpmScript, startBuiltInstance, type BuiltInstance } from './built-instance.js';
import { generateDatabaseName } from './database-name.js';
import { startPayPalServer, type PayPalServer } from './paypal/paypal-server.js';
import { RandomOrgServer } from './random-org-server.js';
import { SmtpServer } from './smtp-server.js';

/** A migrated database, a media directory and loopback providers, shared by built instances. */
export interface Deployment {
  db: Database;
  databaseUrl: string;
  paypal: PayPalServer;
  randomOrg: RandomOrgServer;
  smtp: SmtpServer;
  startInstance(settingOverrides?: NodeJS.ProcessEnv): Promise<BuiltInstance>;
  /** Kills the instances and removes the database and files. */
  stop(): Promise<void>;
}

/** Needs a current build: call `runNpmScript('build')` first. */
export async function startDeployment(): Promise<Deployment> {
  const databaseName = generateDatabaseName();
  const databaseUrl = getDatabaseUrl(databaseName);
  await createDatabaseIfMissing(databaseName);
  await runNpmScript('migrate', { DATABASE_URL: databaseUrl });
  const db = createDatabase(databaseUrl, createLogger('silent'));

  const directory = await mkdtemp(path.join(tmpdir(), 'spotlot-deployment-'));
  const paypal = await startPayPalServer();
  const randomOrg = await RandomOrgServer.start();
  const smtp = await SmtpServer.start();
  const settings = {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: path.join(directory, 'media'),
    SUPPORT_EMAIL: 'support@spotlot.example',
    EMAIL_HASH_KEY: randomBytes(32).toString('hex'),
    ...paypal.settings,
    ...randomOrg.settings,
    ...smtp.settings,
  };
  const instances: BuiltInstance[] = [];

  async function startInstance(settingOverrides = {}): Promise<BuiltInstance> {
    const instance = await startBuiltInstance(directory, { ...settings, ...settingOverrides });
    instances.push(instance);
    return instance;
  }

  async function stop(): Promise<void> {
    await Promise.all(instances.map(instance => instance.stop('SIGKILL')));
    await Promise.all([paypal.stop(), randomOrg.stop(), smtp.stop(), db.$client.end()]);
    await dropDatabase(databaseName);
    await rm(directory, { recursive: true, force: true });
  }

  return { db, databaseUrl, paypal, randomOrg, smtp, startInstance, stop };
}
