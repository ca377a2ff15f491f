import type { Job } from '../../jobs/scheduler.js';

export const cleanupJobs: Job[] = [];
