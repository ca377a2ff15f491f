import type { Job } from '../../jobs/scheduler.js';
import { MINUTE_MS } from '../../utils/time.js';
import { deleteExpiredSearchWords } from './delete-expired-words.js';

export const searchJobs: Job[] = [
  { processBatch: deleteExpiredSearchWords, intervalMs: MINUTE_MS },
];
