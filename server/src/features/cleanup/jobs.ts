import type { Job } from '../../jobs/scheduler.js';
import { MINUTE_MS } from '../../utils/time.js';
import { deleteExpiredRows } from './delete-expired-rows.js';

export const cleanupJobs: Job[] = [{ processBatch: deleteExpiredRows, intervalMs: 10 * MINUTE_MS }];
