import type { Job } from '../../jobs/scheduler.js';
import { MINUTE_MS } from '../../utils/time.js';
import { deleteExpiredSignupBlocks } from './delete-expired-blocks.js';

export const deletionJobs: Job[] = [
  { processBatch: deleteExpiredSignupBlocks, intervalMs: 10 * MINUTE_MS },
];
