import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import { config as loadEnvironmentFile } from 'dotenv';
import { createApp } from './app.js';
import { parseSettings } from './config.js';
import { createDatabase, SERVER_TIMEOUTS } from './db/database.js';
import type { Dependencies } from './dependencies.js';
import { closeServer } from './http/close-server.js';
import { jobs } from './jobs.js';
import { createScheduler, type Scheduler } from './jobs/scheduler.js';
import { createLogger } from './logger.js';
import { productionSettingsSchema, type ProductionSettings } from './production-settings.js';
import { systemClock } from './providers/clock.js';
import { PayPalProvider } from './providers/paypal/paypal-provider.js';
import { RandomOrgSource } from './providers/random-org/random-org-source.js';
import { createSmtpMailer } from './providers/smtp-mailer.js';
import { SECOND_MS } from './utils/time.js';

/** Above the usual 60 seconds of load balancers, so they never reuse a closed connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

await runServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

async function runServer(): Promise<void> {
  loadEnvironmentFile({ quiet: true });
  const settings = parseSettings(productionSettingsSchema, process.env);
  await mkdir(settings.MEDIA_DIRECTORY, { recursive: true });
  await access(settings.MEDIA_DIRECTORY, constants.W_OK);

  const dependencies = createDependencies(settings);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(dependencies));
  await once(server.listen(settings.PORT, settings.HOST), 'listening');
  const scheduler = createScheduler(dependencies, jobs);
  scheduler.start();
  dependencies.logger.info({ address: server.address() }, 'Server listening');

  const signal = await new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  dependencies.logger.info({ signal }, 'Shutdown started');
  await stopServer(dependencies, server, scheduler);
}

function createDependencies(settings: ProductionSettings): Dependencies {
  const logger = createLogger(settings.LOG_LEVEL);
  const poolOptions = { ...SERVER_TIMEOUTS, max: settings.DATABASE_POOL_SIZE };
  return {
    db: createDatabase(settings.DATABASE_URL, logger, poolOptions),
    clock: systemClock,
    paymentProvider: new PayPalProvider(settings, systemClock),
    randomSource: new RandomOrgSource(settings, systemClock),
    mailer: createSmtpMailer(settings),
    logger,
    config: settings,
  };
}

async function stopServer(
  { db, logger }: Dependencies,
  server: Server,
  scheduler: Scheduler,
): Promise<void> {
  // Exiting loses nothing: open transactions roll back, and leased rows become due again.
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();

  await Promise.all([closeServer(server), scheduler.stop()]);
  await db.$client.end();
  logger.info('Shutdown complete');
}
