import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Database } from './db/database.js';
import type { Clock } from './providers/clock.js';
import type { Mailer } from './providers/mailer.js';
import type { PaymentProvider } from './providers/payment-provider.js';
import type { RandomSource } from './providers/random-source.js';

/** Everything that an entry point hands to the routes and jobs. */
export interface Dependencies {
  db: Database;
  clock: Clock;
  paymentProvider: PaymentProvider;
  randomSource: RandomSource;
  mailer: Mailer;
  logger: Logger;
  config: Config;
}
