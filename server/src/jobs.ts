import { expireListings } from './features/closing/expire-listings.js';
import { createDueTickets } from './features/draws/create-tickets.js';
import { runDueDraws } from './features/draws/run-draws.js';
import { reconcileTopups } from './features/payments/reconcile-topups.js';
import type { Job } from './jobs/scheduler.js';
import { SECOND_MS } from './utils/time.js';

export const jobs: Job[] = [
  { processBatch: runDueDraws, intervalMs: SECOND_MS },
  { processBatch: createDueTickets, intervalMs: 2 * SECOND_MS },
  { processBatch: expireListings, intervalMs: 2 * SECOND_MS },
  { processBatch: reconcileTopups, intervalMs: 5 * SECOND_MS },
];
