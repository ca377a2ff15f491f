import type { Job } from '../../jobs/scheduler.js';
import { SECOND_MS } from '../../utils/time.js';
import { createDueTickets } from './create-tickets.js';
import { runDueDraws } from './run-draws.js';

export const drawJobs: Job[] = [
  { processBatch: runDueDraws, intervalMs: SECOND_MS },
  { processBatch: createDueTickets, intervalMs: 2 * SECOND_MS },
];
