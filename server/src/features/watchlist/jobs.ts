import type { Job } from '../../jobs/scheduler.js';
import { SECOND_MS } from '../../utils/time.js';
import { sendAlmostFullAlerts, sendEndingSoonAlerts } from './send-alerts.js';

export const watchlistJobs: Job[] = [
  { processBatch: sendAlmostFullAlerts, intervalMs: 10 * SECOND_MS },
  { processBatch: sendEndingSoonAlerts, intervalMs: 10 * SECOND_MS },
];
