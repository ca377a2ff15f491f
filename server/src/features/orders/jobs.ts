import type { Job } from '../../jobs/scheduler.js';
import { SECOND_MS } from '../../utils/time.js';
import { processOrderDeadlines } from './process-deadlines.js';

export const orderJobs: Job[] = [
  { processBatch: processOrderDeadlines, intervalMs: 10 * SECOND_MS },
];
