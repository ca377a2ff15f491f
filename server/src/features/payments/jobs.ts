import type { Job } from '../../jobs/scheduler.js';
import { SECOND_MS } from '../../utils/time.js';
import { reconcileTopups } from './reconcile-topups.js';

export const paymentJobs: Job[] = [{ processBatch: reconcileTopups, intervalMs: 5 * SECOND_MS }];
